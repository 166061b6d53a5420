export const BLOCKED_WORD_LIST = readDataFile('content/blockedWords.json', blockedWordListSchema);
