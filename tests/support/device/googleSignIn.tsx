// SCAFFOLD (accounts)
export function createTestGoogleSignIn() {
  return {};
}
