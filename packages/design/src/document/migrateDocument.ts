import { DOCUMENT_VERSION, type DesignDocument } from './document';

/**
 * Returns a stored document in the current format. Every read of a stored document passes through
 * here, so a change of `DOCUMENT_VERSION` adds its conversion here and nowhere else.
 *
 * @throws if `value` has an unknown version, such as that of a newer release.
 */
export function migrateDocument(value: unknown): DesignDocument {
  const version = (value as { version?: unknown } | null | undefined)?.version;
  if (version !== DOCUMENT_VERSION) {
    throw new Error(`Unknown document version ${String(version)}; expected ${DOCUMENT_VERSION}`);
  }
  return value as DesignDocument;
}
