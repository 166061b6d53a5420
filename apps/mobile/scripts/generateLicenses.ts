// Collects the notices of the app's production dependencies, fonts and artwork.
// With --check, fails when the generated file is stale.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

type Manifest = {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
};
type Package = Manifest & { directory: string };
/** `text` is undefined for a package that names its licence and ships no copy of it. */
type Work = { name: string; license: string; text: string | undefined; copyright?: string };

const APP_DIRECTORY = path.join(__dirname, '..');
const ARTWORK_DIRECTORY = path.join(APP_DIRECTORY, '../api/assets/artwork');
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/screens/legal/licenses.generated.ts');
const FONT_SCOPE = '@expo-google-fonts/';
const WINDOWS_PLATFORM_ID = 3;

/** Dependencies that a release does not contain. `check:bundles` fails if a bundled one matches. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  // Build tools
  /^(@babel\/(?!runtime$)|babel-|@types\/)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache|metro|plist|expo-modules-macros)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@sentry\/(babel-plugin|cli)/,
  /^(expo-modules-autolinking|hermes-compiler|lightningcss|metro-source-map)$/,
  /^(commander|comment-json|convert-source-map|tinyglobby|xml2js|yargs)$/,
  // Development only
  /^(chalk|pretty-format|react-devtools-core|react-refresh|type-fest|ws)$/,
  // Node and browsers only
  /^(follow-redirects|form-data|https-proxy-agent|fontfaceobserver|html2canvas|@egjs\/hammerjs)$/,
  // The unused entry point react-native-svg/css
  /^(css-select|css-tree)$/,
];

const COPYRIGHT_LINE =
  /^[ \t]*(?:Copyright:? +(?:\([cC]\)|©|\d{4}|(?!Holder|Notice|License)[A-Z][a-z])|©).*$/gm;
const MIT_TITLE = /^[#\s(]*(?:The )?MIT License(?: \(MIT\))?[):\s]*/i;
/** A row of NOTICE.md, which ends with the source and a link to its licence file. */
const ARTWORK_NOTICE_ROW = /\| *([^|\n]+?) *\| *\[([^\]]+)\]\(([^)]+)\) *\|$/gm;

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8').replace(/[\r\uFEFF]/g, '');
}

function readPackage(directory: string): Package {
  return { ...(JSON.parse(readText(directory, 'package.json')) as Manifest), directory };
}

/** `require.resolve` would refuse a package that does not export its manifest. */
function resolvePackage(name: string, dependentDirectory: string): Package {
  const searchPaths = createRequire(`${dependentDirectory}/`).resolve.paths(`${name}/`) ?? [];
  const directory = searchPaths.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  if (!directory) {
    throw new Error(`Package ${name}, a dependency of ${dependentDirectory}, is not installed`);
  }
  return readPackage(realpathSync(directory));
}

function isShipped(name: string): boolean {
  return !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name));
}

/** Returns each third-party package once. Optional dependencies are per-platform build tools. */
function listProductionPackages(): Package[] {
  const packagesByDirectory = new Map([[APP_DIRECTORY, readPackage(APP_DIRECTORY)]]);
  for (const { directory, dependencies = {} } of packagesByDirectory.values()) {
    for (const name of Object.keys(dependencies).filter(isShipped)) {
      const dependency = resolvePackage(name, directory);
      packagesByDirectory.set(dependency.directory, dependency);
    }
  }
  const packages = [...packagesByDirectory.values()].filter(({ directory }) =>
    directory.includes('node_modules'),
  );
  return [...new Map(packages.map((item) => [item.name, item])).values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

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

/** Returns the terms of `text` without its copyright lines, one paragraph a line. */
function extractTerms(text: string): string {
  return text
    .replace(COPYRIGHT_LINE, '')
    .replace(MIT_TITLE, '')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

const licenseTexts: string[] = [];
const textIndexesByWording = new Map<string, number>();

/** Texts that differ only in spacing, case, punctuation or links share one index. */
function storeLicenseText(terms: string): number {
  const wording = terms.toLowerCase().replace(/https?:\S+|\W/g, '');
  const index = textIndexesByWording.get(wording) ?? licenseTexts.push(terms) - 1;
  textIndexesByWording.set(wording, index);
  return index;
}

const packages = listProductionPackages();
const isFont = ({ name }: Package): boolean => name.startsWith(FONT_SCOPE);
const sections = {
  artwork: listArtwork(),
  fonts: packages.filter(isFont).map(readFont),
  software: packages.filter((item) => !isFont(item)).map(readSoftware),
};

/** A work without a text gets the terms of the first work that has the same licence. */
function formatNotice(work: Work): string {
  const { name, license, text } = work;
  const licenseText =
    text ??
    Object.values(sections)
      .flat()
      .find((other) => other.license === license && other.text)?.text;
  const copyright =
    work.copyright ?? (text?.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
  const textIndex = storeLicenseText(extractTerms(licenseText ?? `Licensed under ${license}.`));
  return JSON.stringify({ name, license, copyright, textIndex });
}

const sectionRows = Object.entries(sections).map(
  ([section, works]) =>
    `  ${section}: [\n${works.map((work) => `    ${formatNotice(work)},\n`).join('')}  ],`,
);

const content = `// Generated by \`npm run generate:licenses\`. Do not edit.
export type Notice = { name: string; license: string; copyright: string; textIndex: number };

export const NOTICES: Record<'artwork' | 'fonts' | 'software', Notice[]> = {
${sectionRows.join('\n')}
};

export const LICENSE_TEXTS: string[] = ${JSON.stringify(licenseTexts, null, 2)};
`;

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
if (!options.check) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readText(OUTPUT_PATH) !== content) {
  console.error(
    `${OUTPUT_PATH} is stale. Run: npm run generate:licenses --workspace @toran/mobile`,
  );
  process.exitCode = 1;
}
