const path = require('node:path');

const EXPO_PRESET_OPTIONS = { jsxImportSource: 'nativewind' };
const SCREEN_DIRECTORY = path.join(__dirname, 'src/screens');

function isScreenFile(filePath) {
  return Boolean(filePath?.startsWith(SCREEN_DIRECTORY));
}

function isComponentPath(importPath) {
  return /^\..*\/[A-Z]\w*$/.test(importPath);
}

// Jest loads the app again for each test file, so there a screen loads only what it renders.
const LAZY_PRESET = ['babel-preset-expo', { ...EXPO_PRESET_OPTIONS, lazyImports: isComponentPath }];

module.exports = {
  presets: [['babel-preset-expo', EXPO_PRESET_OPTIONS], 'nativewind/babel'],
  overrides: [{ test: isScreenFile, env: { test: { presets: [LAZY_PRESET] } } }],
};
