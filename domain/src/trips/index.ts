export * from './photo';
export * from './trip';
export * from './tripSummary';
