import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';

import { getSignedInUid } from './session';

const ACCOUNT_KEY_PREFIX = 'account:';

/** On-device storage that belongs to one account and is erased when it signs out. */
export interface AccountStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

const getKeyPrefix = (uid: string): string => `${ACCOUNT_KEY_PREFIX}${uid}:`;

export function createAccountStorage(auth: Auth, uid: string): AccountStorage {
  const prefix = getKeyPrefix(uid);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      // A request that finishes after sign-out must not write the account's data back.
      if (getSignedInUid(auth) === uid) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async listKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** Only the signed-in account has stored data, so any account key names it. */
export async function findStoredAccountUid(): Promise<string | null> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.find((key) => key.startsWith(ACCOUNT_KEY_PREFIX))?.split(':')[1] ?? null;
}

/** Erases the stored data of every account except `signedInUid`. */
export async function clearOtherAccounts(signedInUid: string | null): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter(
    (key) =>
      key.startsWith(ACCOUNT_KEY_PREFIX) &&
      !(signedInUid && key.startsWith(getKeyPrefix(signedInUid))),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
