export * from './followTriggers';
export * from './publicationTriggers';
