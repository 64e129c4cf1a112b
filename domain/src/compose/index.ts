export * from './contracts';
export * from './insightContent';
