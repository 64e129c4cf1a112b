import { useState } from 'react';

import { createDocumentId } from '@/services/common/documents';

import { useDependencies } from './useDependencies';

/** One id for the component's lifetime, so that a retry or a double tap writes one record. */
export function useDocumentId(): string {
  const { backend } = useDependencies();
  const [documentId] = useState(() => createDocumentId(backend));
  return documentId;
}
