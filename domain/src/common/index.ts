export * from './calendarDates';
export * from './callableContract';
export * from './categories';
export * from './collections';
export * from './coordinates';
export * from './firestoreLimits';
export * from './identifiers';
export * from './text';
