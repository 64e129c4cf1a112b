export * from './amounts';
export * from './cityGuide';
export * from './entryTreaties';
export * from './exchangeRates';
export * from './localTime';
export * from './popularCities';
export * from './sight';
