// SCAFFOLD (compose)
export interface LocationDevice {}
