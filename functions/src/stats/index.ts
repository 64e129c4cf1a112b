export { updateStatsOnTripWrite } from './updateStatsOnTripWrite';
