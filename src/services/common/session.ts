import { onAuthStateChanged, type Auth } from 'firebase/auth';

/** Firebase checks a stored sign-in with its server first, and waits 60 s for the response. */
const RESTORE_TIMEOUT_MS = 2000;

const provisionalUidByAuth = new WeakMap<Auth, string | null>();

/** Unlike `auth.currentUser`, this is also set while Firebase is checking a stored sign-in. */
export function getSignedInUid(auth: Auth): string | null {
  return auth.currentUser?.uid ?? provisionalUidByAuth.get(auth) ?? null;
}

/**
 * Reports the signed-in uid and its changes. Until Firebase reports one, `findStoredUid` provides
 * it after `RESTORE_TIMEOUT_MS`, so that the mirror opens on a connection that carries no data.
 * Returns the unsubscribe.
 */
export function watchSignedInUid(
  auth: Auth,
  findStoredUid: () => Promise<string | null>,
  onChange: (uid: string | null) => void,
): () => void {
  let isRestoring = true;
  const timer = setTimeout(async () => {
    const storedUid = await findStoredUid();
    if (!isRestoring) return;
    provisionalUidByAuth.set(auth, storedUid);
    onChange(storedUid);
  }, RESTORE_TIMEOUT_MS);

  function endRestoring(): void {
    isRestoring = false;
    clearTimeout(timer);
    provisionalUidByAuth.delete(auth);
  }

  const unsubscribe = onAuthStateChanged(auth, (authUser) => {
    endRestoring();
    onChange(authUser?.uid ?? null);
  });
  return () => {
    endRestoring();
    unsubscribe();
  };
}
