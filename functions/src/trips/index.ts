export { unassignPhotosOnTripDelete } from './unassignPhotosOnTripDelete';
