import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

type Manifest = {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
};
export type Package = Manifest & { directory: string };

export const APP_DIRECTORY = path.join(__dirname, '../..');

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

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8').replace(/[\r\uFEFF]/g, '');
}

function readPackage(directory: string): Package {
  return { ...(JSON.parse(readText(directory, 'package.json')) as Manifest), directory };
}

/** `require.resolve` would refuse a package that does not export its manifest. */
export function resolvePackage(name: string, dependentDirectory: string): Package {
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
export function listProductionPackages(): Package[] {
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
