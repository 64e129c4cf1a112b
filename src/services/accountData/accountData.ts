import {
  deleteAccountContract,
  getDataExportPath,
  requestDataExportContract,
} from '@wayleaf/domain';
import { doc, type DocumentReference } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';

export function getDataExportReference({ firestore }: Backend, uid: string): DocumentReference {
  return doc(firestore, getDataExportPath(uid));
}

export async function requestDataExport(backend: Backend): Promise<void> {
  await callFunction(backend, requestDataExportContract, {});
}

export async function deleteAccount(backend: Backend): Promise<void> {
  await callFunction(backend, deleteAccountContract, {});
}
