export { searchInsights } from './searchInsights';
