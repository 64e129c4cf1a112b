export { moderateContent } from './moderateContent';
export { reportContent } from './reportContent';
export { updateInsightsOnSuspension } from './suspension';
