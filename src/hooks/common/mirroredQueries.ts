import type { QueryKey, QueryMeta } from '@tanstack/react-query';

// The screens and the offline sync share these options, so both fill the same mirror entries.

export interface MirroredOptions<Data> {
  queryKey: QueryKey;
  meta: QueryMeta;
  queryFn: () => Promise<Data>;
}

export interface MirroredPageOptions<Data, Cursor> extends Omit<MirroredOptions<Data>, 'queryFn'> {
  fetchPage: (cursor: Cursor | null) => Promise<Data>;
}
