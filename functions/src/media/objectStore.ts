import { MEDIA_URL_TTL_SECONDS, splitIntoChunks } from '@wayleaf/domain';
import { AwsClient } from 'aws4fetch';

import { getMediaConfig } from '../common/config';

const RETRY_COUNT = 3;
const DELETE_CONCURRENCY = 25;
/** Holds a typical photo whole. */
const READ_AHEAD_BYTES = 2 * 1024 * 1024;
/** The store checks the expiry when a PUT starts, and a phone may start it in the background. */
const PUT_URL_TTL_SECONDS = 60 * 60;

export interface ObjectSummary {
  key: string;
  sizeBytes: number;
  lastModified: number;
}

export interface ObjectPage {
  objects: ObjectSummary[];
  isTruncated: boolean;
}

export interface ObjectStream {
  body: ReadableStream<Uint8Array>;
  sizeBytes: number;
  contentType: string;
}

interface ListBucketResult {
  IsTruncated: string;
  Contents?: { Key: string; Size: string; LastModified: string }[];
}

const signingKeyCache = new Map<string, ArrayBuffer>();

function createClient(): AwsClient {
  const config = getMediaConfig();
  return new AwsClient({
    service: 's3',
    region: config.MEDIA_REGION,
    accessKeyId: config.MEDIA_ACCESS_KEY_ID,
    secretAccessKey: config.MEDIA_SECRET_ACCESS_KEY,
    retries: RETRY_COUNT,
    cache: signingKeyCache,
  });
}

function getObjectUrl(key: string): string {
  return `${getMediaConfig().MEDIA_BUCKET_URL.replace(/\/$/, '')}/${key}`;
}

/** Returns null for status 404. */
async function fetchStoreResponse(key: string, init: RequestInit): Promise<Response | null> {
  const response = await createClient().fetch(getObjectUrl(key), init);
  if (response.ok) return response;
  const body = await response.text();
  if (response.status === 404 && !body.includes('NoSuchBucket')) return null;
  throw new Error(`S3 ${init.method} of key=${key} returned status=${response.status}: ${body}`);
}

/** `key` may have a query string. Rejects for every unsuccessful status. */
export async function sendStoreRequest(key: string, init: RequestInit): Promise<Response> {
  const response = await fetchStoreResponse(key, init);
  if (!response) throw new Error(`S3 ${init.method} of key=${key} returned status=404.`);
  return response;
}

/** Returns the response body, or null for status 404. */
async function sendObjectRequest(key: string, init: RequestInit): Promise<Buffer | null> {
  const response = await fetchStoreResponse(key, init);
  return response && Buffer.from(await response.arrayBuffer());
}

/** Starts the download at once, up to `READ_AHEAD_BYTES`. Returns null for a missing object. */
export async function openObject(key: string): Promise<ObjectStream | null> {
  const response = await fetchStoreResponse(key, { method: 'GET' });
  if (!response?.body) return null;
  const readAhead = new TransformStream<Uint8Array, Uint8Array>({}, undefined, {
    highWaterMark: READ_AHEAD_BYTES,
    size: (chunk) => chunk.byteLength,
  });
  return {
    // The pipe also locks the body. Node empties an unlocked body when it collects the response.
    body: response.body.pipeThrough(readAhead),
    sizeBytes: Number(response.headers.get('content-length')),
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
  };
}

export async function putObject(key: string, body: Uint8Array, contentType: string): Promise<void> {
  const headers = { 'content-type': contentType };
  await sendObjectRequest(key, { method: 'PUT', headers, body: body as Uint8Array<ArrayBuffer> });
}

export async function hasObject(key: string): Promise<boolean> {
  return (await sendObjectRequest(key, { method: 'HEAD' })) !== null;
}

/** Copies through the function: S3's own copy needs the bucket's name, which its URL may not show. */
export async function copyObject(sourceKey: string, targetKey: string): Promise<void> {
  const response = await sendStoreRequest(sourceKey, { method: 'GET' });
  const contentType = response.headers.get('content-type') ?? 'application/octet-stream';
  await putObject(targetKey, new Uint8Array(await response.arrayBuffer()), contentType);
}

/** Succeeds also when the object does not exist. */
export async function deleteObject(key: string): Promise<void> {
  await sendObjectRequest(key, { method: 'DELETE' });
}

export async function deleteObjects(keys: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, DELETE_CONCURRENCY)) {
    await Promise.all(chunk.map(deleteObject));
  }
}

/** Returns up to 1,000 objects in key order. Pass the last key as `startAfter` for the next page. */
export async function listObjects(prefix: string, startAfter?: string): Promise<ObjectPage> {
  const query = new URLSearchParams({ 'list-type': '2', prefix });
  if (startAfter) query.set('start-after', startAfter);
  const [xml, { XMLParser }] = await Promise.all([
    sendObjectRequest(`?${query}`, { method: 'GET' }),
    import('fast-xml-parser'),
  ]);
  const parser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });
  const result: ListBucketResult = parser.parse(String(xml)).ListBucketResult;
  return {
    objects: (result.Contents ?? []).map(({ Key, Size, LastModified }) => ({
      key: Key,
      sizeBytes: Number(Size),
      lastModified: Date.parse(LastModified),
    })),
    isTruncated: result.IsTruncated === 'true',
  };
}

export async function deleteObjectsByPrefix(prefix: string): Promise<void> {
  let page: ObjectPage | undefined;
  do {
    page = await listObjects(prefix, page?.objects.at(-1)?.key);
    await deleteObjects(page.objects.map(({ key }) => key));
  } while (page.isTruncated);
}

async function signUrl(key: string, ttlSeconds: number, init: RequestInit): Promise<string> {
  const request = await createClient().sign(`${getObjectUrl(key)}?X-Amz-Expires=${ttlSeconds}`, {
    ...init,
    aws: { signQuery: true, allHeaders: true },
  });
  return request.url;
}

export function signGetUrl(key: string): Promise<string> {
  return signUrl(key, MEDIA_URL_TTL_SECONDS, { method: 'GET' });
}

/** The store refuses a PUT to this URL whose length or content type differs. */
export function signPutUrl(
  key: string,
  { sizeBytes, contentType }: { sizeBytes: number; contentType: string },
): Promise<string> {
  return signUrl(key, PUT_URL_TTL_SECONDS, {
    method: 'PUT',
    headers: { 'content-length': String(sizeBytes), 'content-type': contentType },
  });
}
