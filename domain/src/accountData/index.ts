export * from './accountDeletion';
export * from './dataExport';
