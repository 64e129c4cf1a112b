export * from './city';
export * from './contracts';
export * from './countries';
export * from './placeNames';
export * from './region';
