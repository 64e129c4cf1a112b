export { deleteInsight } from './deleteInsight';
export { publishInsight } from './publishInsight';
