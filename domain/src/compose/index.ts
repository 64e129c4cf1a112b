export * from './contracts';
export * from './insightContent';
export * from './insightDraft';
export * from './pickedPlace';
export * from './writingPrompts';
