// Jest has no `require.context`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DIRECTORY = path.join(__dirname, '../../src/i18n');

function readFile(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(DIRECTORY, relativePath), 'utf8'));
}

function listFiles(): string[] {
  return readdirSync(DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.json'))
    .map((relativePath) => `./${relativePath}`);
}

export const translationFiles = Object.assign(readFile, { keys: listFiles });
