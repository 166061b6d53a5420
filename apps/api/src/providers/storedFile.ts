type FileSource = { path: string } | { content: Uint8Array };

export type StoredFile = FileSource & { contentType: string };
