export interface GoogleAuthorization {
  /** A network request, separate from `authorize` so that the caller can apply a timeout. */
  fetchIdToken(): Promise<string>;
}

export interface GoogleSignIn {
  /** Lets the user choose a Google account. Resolves to null when the user cancels. */
  authorize(): Promise<GoogleAuthorization | null>;
}
