// SCAFFOLD (accounts)
import type { GoogleSignIn } from '@/device/googleSignIn';

export interface GoogleClientIds {
  iosClientId: string;
  androidClientId: string;
}

export function createPhoneGoogleSignIn(_clientIds: GoogleClientIds): GoogleSignIn {
  return {};
}
