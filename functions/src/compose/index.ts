export { deleteInsight } from './deleteInsight';
export { publishInsight } from './publishInsight';
export { updateInsightAuthorsOnUserUpdate } from './updateInsightAuthors';
export { updateInsightVisitsOnTripWrite } from './updateInsightVisits';
