export * from './photo';
export * from './trip';
