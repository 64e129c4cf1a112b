import { sendStoreRequest } from './objectStore';

/** S3 takes up to 10,000 parts, each but the last of at least 5 MiB. */
export const PART_SIZE_BYTES = 8 * 1024 * 1024;
const CONCURRENT_PART_COUNT = 4;

/** Returns the named element of the response. S3 can report an error in a body with status 200. */
async function readResultElement(response: Response, name: string): Promise<{ UploadId: string }> {
  const [xml, { XMLParser }] = await Promise.all([response.text(), import('fast-xml-parser')]);
  const element = new XMLParser({ parseTagValue: false }).parse(xml)[name];
  if (element === undefined) throw new Error(`The S3 response has no ${name}: ${xml}`);
  return element;
}

class MultipartUpload {
  /** Each resolves to its part's element of the completion request. */
  private readonly partUploads: Promise<string>[] = [];

  private constructor(private readonly path: string) {}

  static async start(key: string, headers: Record<string, string>): Promise<MultipartUpload> {
    const response = await sendStoreRequest(`${key}?uploads`, { method: 'POST', headers });
    const { UploadId } = await readResultElement(response, 'InitiateMultipartUploadResult');
    return new MultipartUpload(`${key}?uploadId=${encodeURIComponent(UploadId)}`);
  }

  private async putPart(partNumber: number, body: Uint8Array<ArrayBuffer>): Promise<string> {
    const partPath = `${this.path}&partNumber=${partNumber}`;
    const { headers } = await sendStoreRequest(partPath, { method: 'PUT', body });
    return `<Part><PartNumber>${partNumber}</PartNumber><ETag>${headers.get('etag')}</ETag></Part>`;
  }

  /** Resolves when the part has started. A failed part rejects a later call, or `complete`. */
  async startPart(body: Uint8Array<ArrayBuffer>): Promise<void> {
    await this.partUploads.at(-CONCURRENT_PART_COUNT);
    const partUpload = this.putPart(this.partUploads.length + 1, body);
    // Until it is awaited, a rejection would end the process as unhandled.
    partUpload.catch(() => {});
    this.partUploads.push(partUpload);
  }

  async complete(): Promise<void> {
    const partElements = await Promise.all(this.partUploads);
    const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
    const response = await sendStoreRequest(this.path, { method: 'POST', body });
    await readResultElement(response, 'CompleteMultipartUploadResult');
  }

  async abort(): Promise<void> {
    // S3 may keep a part that arrives after the abort.
    await Promise.allSettled(this.partUploads);
    await sendStoreRequest(this.path, { method: 'DELETE' });
  }
}

/**
 * Stores what `writeBody` writes, holding a few parts in memory, and returns its size in bytes.
 * A body smaller than one part is a single PUT. Nothing is stored when `writeBody` rejects.
 */
export async function uploadObjectStream(
  key: string,
  headers: Record<string, string>,
  writeBody: (output: WritableStream<Uint8Array>) => Promise<void>,
): Promise<number> {
  let upload: MultipartUpload | undefined;
  let pendingChunks: Uint8Array[] = [];
  let pendingBytes = 0;
  let sizeBytes = 0;

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
    sizeBytes += chunk.length;
    // Parts have one exact size, which some stores require.
    while (pendingBytes > PART_SIZE_BYTES) {
      const pending = Buffer.concat(pendingChunks);
      pendingChunks = [pending.subarray(PART_SIZE_BYTES)];
      pendingBytes -= PART_SIZE_BYTES;
      upload ??= await MultipartUpload.start(key, headers);
      await upload.startPart(pending.subarray(0, PART_SIZE_BYTES));
    }
  }

  try {
    await writeBody(new WritableStream({ write: writeChunk }));
    const body = Buffer.concat(pendingChunks);
    if (upload) {
      await upload.startPart(body);
      await upload.complete();
    } else {
      await sendStoreRequest(key, { method: 'PUT', headers, body });
    }
    return sizeBytes;
  } catch (error) {
    await upload?.abort();
    throw error;
  }
}
