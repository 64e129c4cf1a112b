export * from './mapTiles';
