import type { Request, RequestHandler } from 'express';

export class BodyLimitError extends Error {}

/** Calls `onExceeded` when more than `maxByteLength` further bytes of the body have arrived. */
function watchByteLength(request: Request, maxByteLength: number, onExceeded: () => void): void {
  let byteLength = 0;
  request.on('data', function countChunk(chunk: Buffer) {
    byteLength += chunk.length;
    if (byteLength > maxByteLength) {
      request.off('data', countChunk);
      onExceeded();
    }
  });
}

/**
 * Runs `parseBody`, but rejects with `BodyLimitError` as soon as the body is known to exceed
 * `maxByteLength`. body-parser and multer report their own limits only after the last byte.
 */
export function parseWithinLimit(
  request: Request,
  parseBody: () => Promise<void>,
  maxByteLength: number,
): Promise<void> {
  if (Number(request.get('Content-Length')) > maxByteLength) {
    return Promise.reject(new BodyLimitError());
  }
  return new Promise((resolve, reject) => {
    watchByteLength(request, maxByteLength, () => reject(new BodyLimitError()));
    parseBody().then(resolve, reject);
  });
}

/**
 * After an early response, discards up to `maxByteLength` of the body and then closes the
 * connection. A phone reads the response only when it has sent its whole upload.
 */
export function limitDiscardedBody(maxByteLength: number): RequestHandler {
  return (request, response, next) => {
    response.once('prefinish', () => {
      if (!request.complete) {
        watchByteLength(request, maxByteLength, () => request.destroy());
        // Node drops a body whose reading has not started, without emitting `data`.
        request.read();
      }
    });
    next();
  };
}
