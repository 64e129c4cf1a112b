export * from './followTriggers';
export { updateFolloweeCitiesOnStatsWrite } from './publicationTriggers';
