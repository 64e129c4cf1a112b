/** The user cancels, unless a test sets another result on the mock. */
export function createTestGoogleSignIn() {
  return { authorize: jest.fn(async () => null) };
}
