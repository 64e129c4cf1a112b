// SCAFFOLD (ui)
export interface SharingDevice {}
