export * from './contracts';
export * from './feed';
export * from './insight';
export * from './insightText';
export * from './rankScore';
