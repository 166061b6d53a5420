export { FIXED_CODE } from './accountHandlers';
export { finishAiJob } from './aiJobHandlers';
export { insertChatMessage, SAMPLE_REPLY } from './assistantHandlers';
export { createInMemoryBackend, type InMemoryBackend } from './createInMemoryBackend';
export { getBalance } from './creditHandlers';
export { advanceRender, insertExport, removeExport } from './exportRecords';
export { SAMPLE_MUSIC_TRACKS } from './musicHandlers';
export {
  createSession,
  insertLedgerEntry,
  insertUser,
  storeBrandKit,
  storeDesign,
  storeDesignStatus,
  storeTombstone,
} from './records';
export { SAMPLE_TEMPLATES } from './sampleCatalog';
