import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';

const MAX_KEYS_PER_PAGE = 1000;

interface StoredObject {
  body: Buffer;
  headers: IncomingHttpHeaders;
  lastModified: Date;
}

export interface S3Response {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: Buffer | string;
}

export function createXmlResponse(status: number, xml: string): S3Response {
  return { status, headers: { 'content-type': 'application/xml' }, body: xml };
}

export function createErrorResponse(status: number, code: string): S3Response {
  return createXmlResponse(status, `<Error><Code>${code}</Code></Error>`);
}

const escapeXml = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** The object operations of one S3 bucket, in memory. */
export class S3Bucket {
  private readonly objects = new Map<string, StoredObject>();

  putObject(key: string, body: Buffer, headers: IncomingHttpHeaders): S3Response {
    this.objects.set(key, { body, headers, lastModified: new Date() });
    return { status: 200 };
  }

  copyObject(sourceKey: string, key: string): S3Response {
    const source = this.objects.get(sourceKey);
    if (!source) return createErrorResponse(404, 'NoSuchKey');
    this.putObject(key, source.body, source.headers);
    return createXmlResponse(200, '<CopyObjectResult></CopyObjectResult>');
  }

  deleteObject(key: string): S3Response {
    this.objects.delete(key);
    return { status: 204 };
  }

  getObject(key: string, { range }: IncomingHttpHeaders): S3Response {
    const object = this.objects.get(key);
    if (!object) return createErrorResponse(404, 'NoSuchKey');
    const disposition = object.headers['content-disposition'];
    const headers = {
      'accept-ranges': 'bytes',
      'content-type': object.headers['content-type'] ?? 'application/octet-stream',
      ...(disposition && { 'content-disposition': disposition }),
      'last-modified': object.lastModified.toUTCString(),
    };
    const match = /^bytes=(\d*)-(\d*)$/.exec(range ?? '');
    if (!match) return { status: 200, headers, body: object.body };

    const size = object.body.length;
    const [, first, last] = match;
    const start = first ? Number(first) : Math.max(size - Number(last), 0);
    const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
    if (start > end) return createErrorResponse(416, 'InvalidRange');
    return {
      status: 206,
      headers: { ...headers, 'content-range': `bytes ${start}-${end}/${size}` },
      body: object.body.subarray(start, end + 1),
    };
  }

  listObjects(query: URLSearchParams): S3Response {
    const prefix = query.get('prefix') ?? '';
    const startAfter = query.get('start-after') ?? '';
    const maxKeys = Number(query.get('max-keys') ?? MAX_KEYS_PER_PAGE);
    const entries = [...this.objects]
      .filter(([key]) => key.startsWith(prefix) && key > startAfter)
      .sort(([first], [second]) => (first < second ? -1 : 1));
    const contents = entries
      .slice(0, maxKeys)
      .map(
        ([key, { body, lastModified }]) =>
          `<Contents><Key>${escapeXml(key)}</Key><Size>${body.length}</Size>` +
          `<LastModified>${lastModified.toISOString()}</LastModified></Contents>`,
      );
    const isTruncated = `<IsTruncated>${entries.length > maxKeys}</IsTruncated>`;
    return createXmlResponse(
      200,
      `<ListBucketResult>${isTruncated}${contents.join('')}</ListBucketResult>`,
    );
  }
}
