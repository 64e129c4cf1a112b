import type { AccountStorage } from './accountStorage';

/** A UTF-16 code unit takes at most 3 bytes, and Android cannot read a row above 2 MB. */
export const MAX_ROW_LENGTH = 500_000;
const HEADER_PREFIX = 'mirrorHeader:';

export interface EntryHeader {
  rowCount: number;
  length: number;
  usedAt: number;
  /** The state of the server's data that the offline sync last copied into the entry. */
  revision?: string;
}

/** Text entries of any length. Each is one header row and as many data rows as it needs. */
export interface MirrorStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  getHeader(key: string): Promise<EntryHeader | null>;
  setRevision(key: string, revision: string): Promise<void>;
}

const getRowKey = (key: string, index: number): string => `mirrorRow:${index}:${key}`;

function splitIntoRows(value: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (/[\uD800-\uDBFF]/.test(value.charAt(end - 1))) end -= 1;
    rows.push(value.slice(start, end));
    start = end;
  }
  return rows;
}

export function createMirrorStorage(storage: AccountStorage): MirrorStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations run in call order, so that none sees a partly written entry. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  const readHeader = async (key: string): Promise<EntryHeader | null> =>
    JSON.parse((await storage.getItem(HEADER_PREFIX + key)) ?? 'null');
  const writeHeader = (key: string, header: EntryHeader): Promise<void> =>
    storage.setItem(HEADER_PREFIX + key, JSON.stringify(header));

  async function readEntry(key: string): Promise<string | null> {
    const header = await readHeader(key);
    if (!header) return null;
    const rows = await Promise.all(
      Array.from({ length: header.rowCount }, (_, index) => storage.getItem(getRowKey(key, index))),
    );
    if (rows.includes(null)) return null;
    // A full disk must not make the entry unreadable.
    await writeHeader(key, { ...header, usedAt: Date.now() }).catch(() => undefined);
    return rows.join('');
  }

  async function removeEntry(key: string): Promise<void> {
    const header = await readHeader(key);
    if (!header) return;
    await writeHeader(key, { ...header, revision: undefined });
    for (let index = 0; index < header.rowCount; index++) {
      await storage.removeItem(getRowKey(key, index));
    }
    await storage.removeItem(HEADER_PREFIX + key);
  }

  async function writeEntry(key: string, value: string): Promise<void> {
    const rows = splitIntoRows(value);
    const previous = await readHeader(key);
    // An interrupted write then leaves a missing entry, never a mix of two versions.
    if (previous && Math.max(previous.rowCount, rows.length) > 1) await removeEntry(key);
    const header = { rowCount: rows.length, length: value.length, usedAt: Date.now() };
    await writeHeader(key, header);
    for (const [index, row] of rows.entries()) await storage.setItem(getRowKey(key, index), row);
    if (previous?.revision) await writeHeader(key, { ...header, revision: previous.revision });
  }

  return {
    getItem: (key) => enqueueOperation(() => readEntry(key)),
    setItem: (key, value) => enqueueOperation(() => writeEntry(key, value)),
    removeItem: (key) => enqueueOperation(() => removeEntry(key)),
    getHeader: (key) => enqueueOperation(() => readHeader(key)),
    setRevision: (key, revision) =>
      enqueueOperation(async () => {
        const header = await readHeader(key);
        if (header) await writeHeader(key, { ...header, revision });
      }),
    listKeys: async () =>
      (await enqueueOperation(() => storage.listKeys()))
        .filter((key) => key.startsWith(HEADER_PREFIX))
        .map((key) => key.slice(HEADER_PREFIX.length)),
  };
}
