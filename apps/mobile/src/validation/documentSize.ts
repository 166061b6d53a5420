import { DOCUMENT_LIMITS, type DesignDocument } from '@toran/design';

class DocumentSizeError extends Error {
  override readonly name = 'DocumentSizeError';
  readonly code = 'designTooLarge';
}

/** The server refuses a larger `document` as `invalid_request`, which does not identify the limit. */
export function assertDocumentSize(document: DesignDocument): void {
  const { length } = new TextEncoder().encode(JSON.stringify(document));
  if (length > DOCUMENT_LIMITS.byteLength) {
    throw new DocumentSizeError(
      `Expected at most ${DOCUMENT_LIMITS.byteLength} bytes of JSON, received ${length}`,
    );
  }
}
