// SCAFFOLD (accounts)
import type { GoogleSignIn } from '@/device/googleSignIn';

export const googleSignInStandIn: GoogleSignIn = {};
