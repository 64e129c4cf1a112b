export * from './report';
export * from './wordFilter';
