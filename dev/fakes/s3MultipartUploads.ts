import { createHash, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { createErrorResponse, createXmlResponse, type S3Bucket, type S3Response } from './s3Bucket';

const MIN_PART_SIZE_BYTES = 5 * 1024 * 1024;
const PART_PATTERN = /<PartNumber>(\d+)<\/PartNumber><ETag>([^<]*)<\/ETag>/g;

interface Upload {
  key: string;
  headers: IncomingHttpHeaders;
  partByNumber: Map<string | null, Buffer>;
}

const getEtag = (body: Buffer): string => `"${createHash('md5').update(body).digest('hex')}"`;

/** The multipart uploads of one S3 bucket, in memory. */
export class S3MultipartUploads {
  private readonly uploadById = new Map<string, Upload>();

  constructor(private readonly bucket: S3Bucket) {}

  startUpload(key: string, headers: IncomingHttpHeaders): S3Response {
    const uploadId = randomUUID();
    this.uploadById.set(uploadId, { key, headers, partByNumber: new Map() });
    return createXmlResponse(
      200,
      `<InitiateMultipartUploadResult><UploadId>${uploadId}</UploadId></InitiateMultipartUploadResult>`,
    );
  }

  /** PUT stores a part, POST completes the upload and DELETE aborts it. */
  continueUpload(method: string | undefined, query: URLSearchParams, body: Buffer): S3Response {
    const uploadId = query.get('uploadId') ?? '';
    const upload = this.uploadById.get(uploadId);
    if (!upload) return createErrorResponse(404, 'NoSuchUpload');
    if (method === 'PUT') {
      upload.partByNumber.set(query.get('partNumber'), body);
      return { status: 200, headers: { etag: getEtag(body) } };
    }
    const response = method === 'POST' ? this.completeUpload(upload, body) : { status: 204 };
    if (response.status < 300) this.uploadById.delete(uploadId);
    return response;
  }

  private completeUpload({ key, headers, partByNumber }: Upload, body: Buffer): S3Response {
    const parts: Buffer[] = [];
    for (const [, partNumber, etag] of body.toString().matchAll(PART_PATTERN)) {
      const part = partByNumber.get(partNumber);
      if (!part || getEtag(part) !== etag) return createErrorResponse(400, 'InvalidPart');
      parts.push(part);
    }
    if (parts.slice(0, -1).some(({ length }) => length < MIN_PART_SIZE_BYTES)) {
      return createErrorResponse(400, 'EntityTooSmall');
    }
    this.bucket.putObject(key, Buffer.concat(parts), headers);
    return createXmlResponse(
      200,
      '<CompleteMultipartUploadResult></CompleteMultipartUploadResult>',
    );
  }
}
