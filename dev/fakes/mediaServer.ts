import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { getMediaBucketUrl } from '../environment';
import { FAULTS_PATH, mediaFaultSchema, type MediaFault } from './mediaFaults';
import { createErrorResponse, S3Bucket, type S3Response } from './s3Bucket';
import { S3MultipartUploads } from './s3MultipartUploads';
import { verifySignature } from './s3Signature';

const BUCKET_PATH = new URL(getMediaBucketUrl()).pathname;
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, HEAD, PUT',
  'access-control-allow-headers': '*',
};

export interface MediaServer {
  port: number;
  close(): Promise<void>;
}

const toObjectKey = (path: string): string =>
  decodeURIComponent(path).slice(BUCKET_PATH.length + 1);

function runOperation(
  bucket: S3Bucket,
  uploads: S3MultipartUploads,
  request: IncomingMessage,
  url: URL,
  body: Buffer,
): S3Response {
  const { method, headers } = request;
  const key = toObjectKey(url.pathname);
  const isRead = method === 'GET' || method === 'HEAD';
  const signature = verifySignature(request, url);
  if (signature === 'invalid') return createErrorResponse(403, 'SignatureDoesNotMatch');
  if (signature === 'anonymous' && !(isRead && key.startsWith('public/'))) {
    return createErrorResponse(403, 'AccessDenied');
  }
  if (isRead) return key ? bucket.getObject(key, headers) : bucket.listObjects(url.searchParams);
  if (url.searchParams.has('uploads')) return uploads.startUpload(key, headers);
  if (url.searchParams.has('uploadId'))
    return uploads.continueUpload(method, url.searchParams, body);
  if (method === 'DELETE') return bucket.deleteObject(key);
  if (method !== 'PUT') return createErrorResponse(405, 'MethodNotAllowed');
  const copySource = headers['x-amz-copy-source'];
  return copySource
    ? bucket.copyObject(toObjectKey(String(copySource)), key)
    : bucket.putObject(key, body, headers);
}

async function injectFault(fault: MediaFault | undefined): Promise<S3Response | null> {
  if (!fault) return null;
  await delay(fault.delayMs, undefined, { ref: false });
  if (fault.isRefusing) return createErrorResponse(403, 'AccessDenied');
  return Math.random() < fault.failureRate ? createErrorResponse(500, 'InternalError') : null;
}

/** Starts an in-memory S3 server with one bucket, whose `public/` prefix anyone may read. */
export async function startMediaServer({
  host,
  port,
}: {
  host: string;
  port: number;
}): Promise<MediaServer> {
  const bucket = new S3Bucket();
  const uploads = new S3MultipartUploads(bucket);
  const faultByUid = new Map<string | undefined, MediaFault>();

  async function handleRequest(request: IncomingMessage): Promise<S3Response> {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const body = await buffer(request);
    if (request.method === 'OPTIONS') return { status: 204 };
    if (url.pathname === FAULTS_PATH) {
      const fault = mediaFaultSchema.parse(JSON.parse(body.toString()));
      faultByUid.set(fault.uid, fault);
      return { status: 204 };
    }
    if (!`${url.pathname}/`.startsWith(`${BUCKET_PATH}/`)) {
      return createErrorResponse(404, 'NoSuchBucket');
    }
    const [, uid] = (toObjectKey(url.pathname) || (url.searchParams.get('prefix') ?? '')).split(
      '/',
    );
    const faultResponse = await injectFault(faultByUid.get(uid) ?? faultByUid.get(undefined));
    return faultResponse ?? runOperation(bucket, uploads, request, url, body);
  }

  const server = createServer(async (request, response) => {
    const {
      status,
      headers,
      body = '',
    } = await handleRequest(request).catch(() => createErrorResponse(400, 'InvalidRequest'));
    const length = { 'content-length': Buffer.byteLength(body) };
    response.writeHead(status, { ...CORS_HEADERS, ...length, ...headers }).end(body);
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
