import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  listProductionPackages,
  readText,
  resolvePackage,
  type Package,
} from './productionPackages';

/** `text` is undefined for a package that names its licence and ships no copy of it. */
export type Work = { name: string; license: string; text: string | undefined; copyright?: string };

const ARTWORK_DIRECTORY = path.join(APP_DIRECTORY, '../api/assets/artwork');
const FONT_SCOPE = '@expo-google-fonts/';
const WINDOWS_PLATFORM_ID = 3;
/** A row of NOTICE.md, which ends with the source and a link to its licence file. */
const ARTWORK_NOTICE_ROW = /\| *([^|\n]+?) *\| *\[([^\]]+)\]\(([^)]+)\) *\|$/gm;

function readSoftware({ name, license = 'See text', directory }: Package): Work {
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => /^(licen[cs]e|copying)/i.test(entry));
  return { name, license, text: fileName && readText(directory, fileName) };
}

/** Returns the Windows record with name id 0 from the `name` table of a TrueType file. */
function readFontCopyright(fontPath: string): string {
  const font = readFileSync(fontPath);
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  for (let index = 0; index < table.readUInt16BE(2); index++) {
    const record = table.subarray(6 + 12 * index);
    if (record.readUInt16BE(0) === WINDOWS_PLATFORM_ID && record.readUInt16BE(6) === 0) {
      const start = table.readUInt16BE(4) + record.readUInt16BE(10);
      return table
        .subarray(start, start + record.readUInt16BE(8))
        .swap16()
        .toString('utf16le');
    }
  }
  throw new Error(`${fontPath} has no copyright record`);
}

/** Older font packages have no licence file. Each font is under the OFL and names its copyright. */
function readFont({ directory }: Package): Work {
  const { family } = JSON.parse(readText(directory, 'metadata.json')) as { family: string };
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort();
  const fontPath = path.join(directory, fileNames.find((name) => name.endsWith('.ttf')) ?? '');
  const text = fileNames.includes('LICENSE_FONT') ? readText(directory, 'LICENSE_FONT') : undefined;
  return { name: family, license: 'OFL-1.1', text, copyright: readFontCopyright(fontPath) };
}

function listArtwork(): Work[] {
  const fluentEmojiText = /```text\n([^`]+)```/.exec(
    readText(APP_DIRECTORY, 'assets/LICENSES.md'),
  )?.[1];
  const posterArtwork = [
    ...readText(ARTWORK_DIRECTORY, 'NOTICE.md').matchAll(ARTWORK_NOTICE_ROW),
  ].map(([, name = '', license = '', file = '']) => ({
    name,
    license,
    text: readText(ARTWORK_DIRECTORY, file),
  }));
  return [
    { name: 'Fluent Emoji', license: 'MIT', text: fluentEmojiText },
    { ...readSoftware(resolvePackage('iconoir', APP_DIRECTORY)), name: 'Iconoir' },
    ...new Map(posterArtwork.map((work) => [work.name, work])).values(),
  ];
}

function isFont({ name }: Package): boolean {
  return name.startsWith(FONT_SCOPE);
}

export function listWorksBySection(): Record<'artwork' | 'fonts' | 'software', Work[]> {
  const packages = listProductionPackages();
  return {
    artwork: listArtwork(),
    fonts: packages.filter(isFont).map(readFont),
    software: packages.filter((item) => !isFont(item)).map(readSoftware),
  };
}
