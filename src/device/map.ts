// SCAFFOLD (geo)
export interface MapDevice {}
