export { askAssistant } from './askAssistant';
export { proposeItinerary } from './proposeItinerary';
