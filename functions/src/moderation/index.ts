export { moderateContent } from './moderateContent';
export { reportContent } from './reportContent';
