import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A file may import values from its own layer and from the layers below it. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['state', 'api', 'services', 'config', 'i18n', 'theme', 'validation'],
];
const SERVER_LAYERS = [
  ['routes', 'jobs'],
  ['services'],
  ['persistence', 'providers', 'catalog', 'generation', 'rendering'],
];

const NO_DEV_OR_TEST = {
  regex: '^\\.{1,2}/(.*/)?(dev|test)(/|$)|\\.test$|^@toran/mobile-dev',
  message: 'Production code does not import from dev/ or test/.',
};
const NO_PACKAGE_INTERNALS = {
  regex: '(^|/)(packages/design|apps/(api|mobile)|mobile/src|api/src)(/|$)|^@toran/(?!design$)',
  message: 'The app and the server share only @toran/design, imported by that name.',
};
const NO_DEPENDENCIES = {
  regex: '^[^.]',
  message: 'packages/design has no runtime dependency.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_OR_TEST, NO_PACKAGE_INTERNALS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(sourceDirectory, layers) {
  const order = layers.map((layer) => layer.join(', ')).join(' → ');
  return layers.slice(1).map((layer, index) => {
    const higherDirectories = layers.slice(0, index + 1).flat();
    return restrictImports(
      layer.map((directory) => `${sourceDirectory}/${directory}/**/*.{ts,tsx}`),
      [
        {
          regex: `^(\\.\\./)+(${higherDirectories.join('|')})(/|$)`,
          allowTypeImports: true,
          message: `Imports go one way: ${order}.`,
        },
      ],
    );
  });
}

function restrictGlobals(names, message) {
  return ['error', ...names.map((name) => ({ name, message }))];
}

const HERMES_RESTRICTIONS = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(Segmenter|RelativeTimeFormat|ListFormat|DisplayNames|Locale)$/]",
    message: 'Hermes lacks this Intl API.',
  },
  {
    selector:
      "Literal[regex.flags=/v/], :matches(NewExpression, CallExpression)[callee.name='RegExp'][arguments.1.value=/v/]",
    message: 'Hermes lacks the regular expression flag v.',
  },
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'apps/mobile/{android,ios}/',
    'output/',
  ]),

  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // These rules parse every imported module, and repeat what TypeScript checks.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // React's rules mistake Playwright's `use` fixtures for hooks, and Expo's apply only to Metro.
    ignores: ['apps/mobile/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['apps/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },

  restrictImports(['apps/*/src/**/*.{ts,tsx}', 'apps/mobile/{App.tsx,index.ts}'], []),
  restrictLayerImports('apps/mobile/src', APP_LAYERS),
  restrictLayerImports('apps/api/src', SERVER_LAYERS),
  restrictImports(['packages/design/src/**/*.ts'], [NO_DEPENDENCIES]),

  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'apps/mobile/{App.tsx,index.ts}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': restrictGlobals(
        ['document', 'window', 'navigator', 'location', 'localStorage', 'indexedDB'],
        'The app has no DOM. Browser code belongs in apps/mobile/dev.',
      ),
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTIONS,
        {
          selector:
            "BinaryExpression[left.property.name=/^(EXPO_)?OS$/][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: 'The app has no web branch. Pass a stand-in from apps/mobile/dev.',
        },
      ],
    },
  },
  {
    files: ['packages/design/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': restrictGlobals(
        ['Date', 'performance', 'setTimeout', 'fetch', 'process', 'console', 'crypto', 'window'],
        'packages/design has no I/O and no clock.',
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'packages/design is deterministic.' },
      ],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: ['apps/mobile/dev/createDevServices.ts'],
    // `import()` is asynchronous, and the root component must be registered synchronously.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
