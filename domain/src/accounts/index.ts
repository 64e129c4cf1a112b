export * from './credentials';
export * from './emailCode';
export * from './sessionRevocation';
export * from './user';
