// SCAFFOLD (media)
export interface MediaStore {}
