const { expo } = require('../app.json');

/** Paths in app.json are relative to the parent directory. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `../${value.slice(2)}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/app-icon/favicon.png' },
};
