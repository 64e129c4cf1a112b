export * from './mapTiles';
export * from './mapSearch';
export * from './searchHistory';
