import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { DOCUMENT_LIMITS } from '@toran/design';
import express, { type Request, type Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { ApiError } from '../errors';
import type { MediaStorage } from '../providers/mediaStorage';
import { BodyLimitError, parseWithinLimit } from './bodyLimits';

const MAX_JSON_BYTE_LENGTH = 2 * DOCUMENT_LIMITS.byteLength;
/** Also bounds the text fields and part headers of a multipart body. */
const MAX_FORM_BYTE_LENGTH = 16 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };

const parseForm = promisify(express.urlencoded({ limit: MAX_FORM_BYTE_LENGTH }));
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTE_LENGTH }));

function isLimitError(error: unknown): boolean {
  return (
    error instanceof BodyLimitError ||
    (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') ||
    // body-parser measures a compressed body after decompression.
    (error as { type?: string }).type === 'entity.too.large'
  );
}

async function readTextBody(
  request: Request,
  parseBody: () => Promise<void>,
  maxByteLength: number,
  formatName: string,
): Promise<unknown> {
  try {
    await parseWithinLimit(request, parseBody, maxByteLength);
  } catch (error) {
    throw isLimitError(error)
      ? new ApiError('payload_too_large', `The body exceeds ${maxByteLength} bytes`)
      : new ApiError('malformed_request', `The body is not valid ${formatName}`);
  }
  return request.body;
}

export function readJsonBody(request: Request, response: Response): Promise<unknown> {
  return readTextBody(request, () => parseJson(request, response), MAX_JSON_BYTE_LENGTH, 'JSON');
}

export function readFormBody(request: Request, response: Response): Promise<unknown> {
  const parseBody = (): Promise<void> => parseForm(request, response);
  return readTextBody(request, parseBody, MAX_FORM_BYTE_LENGTH, 'form data');
}

function convertMultipartError(error: unknown, maxFileByteLength: number): ApiError {
  if (isLimitError(error)) {
    return new ApiError('payload_too_large', `file exceeds ${maxFileByteLength} bytes`);
  }
  // A failed write of the temporary file is the server's fault.
  return error instanceof Error && 'syscall' in error
    ? new ApiError('storage_unavailable', 'The upload cannot be stored. Retry.', { cause: error })
    : new ApiError('malformed_request', 'Expected a multipart body with one upload in file');
}

/** Returns the text fields, and as `file` a temporary file that is deleted after the response. */
export async function readMultipartBody(
  request: Request,
  response: Response,
  maxFileByteLength: number,
  mediaStorage: MediaStorage,
): Promise<unknown> {
  const limits = { ...MULTIPART_LIMITS, fileSize: maxFileByteLength };
  const fileName = randomUUID();

  function deleteFile(): void {
    rm(join(mediaStorage.uploadsDirectory, fileName), { force: true }).catch((error: unknown) =>
      request.log.warn({ error }, 'An upload was not deleted'),
    );
  }

  async function parseBody(): Promise<void> {
    // On disk, uploads in progress take no memory.
    const storage = diskStorage({
      destination: mediaStorage.uploadsDirectory,
      filename: (_request, _file, callback) => callback(null, fileName),
    });
    const parseMultipart = promisify(multer({ storage, limits }).single('file'));
    // Also after a failure, because multer keeps the partial file of a failed write.
    await parseMultipart(request, response).finally(() => finished(response, deleteFile));
  }

  try {
    await parseWithinLimit(request, parseBody, maxFileByteLength + MAX_FORM_BYTE_LENGTH);
  } catch (error) {
    throw convertMultipartError(error, maxFileByteLength);
  }
  return { ...request.body, file: request.file };
}
