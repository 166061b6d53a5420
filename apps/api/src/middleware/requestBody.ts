import { promisify } from 'node:util';
import { DOCUMENT_LIMITS } from '@toran/design';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';

const MAX_JSON_BYTE_LENGTH = 2 * DOCUMENT_LIMITS.byteLength;
const MAX_FORM_BYTE_LENGTH = 16 * 1024;

const parseForm = promisify(express.urlencoded({ limit: MAX_FORM_BYTE_LENGTH }));
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTE_LENGTH }));

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseJson(request, response);
  } catch (error) {
    throw (error as { type?: string }).type === 'entity.too.large'
      ? new ApiError('payload_too_large', `The body exceeds ${MAX_JSON_BYTE_LENGTH} bytes`)
      : new ApiError('malformed_request', 'The body is not valid JSON');
  }
  return request.body;
}

export async function readFormBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseForm(request, response);
  } catch {
    throw new ApiError(
      'malformed_request',
      `Expected a form of at most ${MAX_FORM_BYTE_LENGTH} bytes`,
    );
  }
  return request.body;
}

/** Returns the text fields, with the bytes of the upload as `file`. */
export async function readMultipartBody(
  request: Request,
  response: Response,
  maxFileByteLength: number,
): Promise<unknown> {
  const limits = { fileSize: maxFileByteLength, files: 1, fields: 10, fieldSize: 1024 };
  const parseMultipart = promisify(multer({ limits }).single('file'));
  try {
    await parseMultipart(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('payload_too_large', `file exceeds ${maxFileByteLength} bytes`)
      : new ApiError('malformed_request', 'Expected a multipart body with one upload in file');
  }
  return { ...request.body, file: request.file?.buffer };
}
