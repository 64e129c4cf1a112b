export { getCityGuide } from './getCityGuide';
