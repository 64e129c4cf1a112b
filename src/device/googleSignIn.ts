// SCAFFOLD (accounts)
export interface GoogleSignIn {}
