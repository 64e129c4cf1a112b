// SCAFFOLD (media)
export interface MediaDevice {}
