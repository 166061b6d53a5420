import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');
