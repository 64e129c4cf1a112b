import { createHash, createHmac } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { FUNCTION_SECRETS, getFunctionSettings } from '../environment';

// Signature Version 4, written from its specification instead of with the signing library, so that
// the fake detects a misuse of that library.

const AUTHORIZATION_PATTERN = /Credential=([^,]+), ?SignedHeaders=([^,]+), ?Signature=(\w+)/;
const HEADER_SIGNATURE_TTL_SECONDS = 15 * 60;

interface Signature {
  credential: string;
  signedHeaders: string;
  value: string;
  timestamp: string;
  ttlSeconds: number;
}

function readSignature({ headers }: IncomingMessage, { searchParams }: URL): Signature | null {
  const match = AUTHORIZATION_PATTERN.exec(headers.authorization ?? '');
  if (match) {
    const [, credential, signedHeaders, value] = match;
    const timestamp = String(headers['x-amz-date']);
    return {
      credential,
      signedHeaders,
      value,
      timestamp,
      ttlSeconds: HEADER_SIGNATURE_TTL_SECONDS,
    };
  }
  const value = searchParams.get('X-Amz-Signature');
  if (!value) return null;
  return {
    credential: searchParams.get('X-Amz-Credential') ?? '',
    signedHeaders: searchParams.get('X-Amz-SignedHeaders') ?? '',
    value,
    timestamp: searchParams.get('X-Amz-Date') ?? '',
    ttlSeconds: Number(searchParams.get('X-Amz-Expires')),
  };
}

function encodeComponent(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function buildCanonicalRequest(request: IncomingMessage, url: URL, signedHeaders: string): string {
  const query = [...url.searchParams]
    .filter(([name]) => name !== 'X-Amz-Signature')
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map((pair) => pair.map(encodeComponent).join('='));
  const headers = signedHeaders.split(';').map((name) => `${name}:${request.headers[name]}\n`);
  return [
    request.method,
    decodeURIComponent(url.pathname).split('/').map(encodeComponent).join('/'),
    query.join('&'),
    headers.join(''),
    signedHeaders,
    request.headers['x-amz-content-sha256'] ?? 'UNSIGNED-PAYLOAD',
  ].join('\n');
}

function isExpired({ timestamp, ttlSeconds }: Signature): boolean {
  const isoTime = timestamp.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)/, '$1-$2-$3:$4:');
  return !(Date.now() <= Date.parse(isoTime) + ttlSeconds * 1000);
}

export function verifySignature(
  request: IncomingMessage,
  url: URL,
): 'anonymous' | 'valid' | 'invalid' {
  const signature = readSignature(request, url);
  if (!signature) return 'anonymous';
  const [accessKeyId, ...scope] = signature.credential.split('/');
  if (accessKeyId !== getFunctionSettings().MEDIA_ACCESS_KEY_ID || isExpired(signature)) {
    return 'invalid';
  }
  const requestHash = createHash('sha256')
    .update(buildCanonicalRequest(request, url, signature.signedHeaders))
    .digest('hex');
  const stringToSign = ['AWS4-HMAC-SHA256', signature.timestamp, scope.join('/'), requestHash];
  const expectedSignature = [...scope, stringToSign.join('\n')].reduce<Buffer>(
    (key, message) => createHmac('sha256', key).update(message).digest(),
    Buffer.from(`AWS4${FUNCTION_SECRETS.MEDIA_SECRET_ACCESS_KEY}`),
  );
  return expectedSignature.toString('hex') === signature.value ? 'valid' : 'invalid';
}
