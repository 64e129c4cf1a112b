export * from './contracts';
export * from './imageEncoding';
export * from './mediaFile';
export * from './mediaId';
export * from './videoLocation';
