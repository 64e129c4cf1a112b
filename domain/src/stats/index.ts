export * from './computeTravelStats';
export * from './pastTrip';
export * from './replayFrames';
export * from './travelStats';
export * from './visitedPlaces';
