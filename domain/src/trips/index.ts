export * from './photo';
export * from './trip';
export * from './tripStories';
export * from './tripSummary';
