// SCAFFOLD (photoImport)
export interface PhotoLibrary {}
