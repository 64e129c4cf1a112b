export * from './follow';
export * from './followingFeed';
export * from './usernamePrefix';
