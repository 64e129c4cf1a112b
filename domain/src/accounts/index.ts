export * from './credentials';
export * from './emailCode';
export * from './user';
