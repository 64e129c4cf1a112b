export * from './computeTravelStats';
export * from './travelStats';
