/** Metro bundles each `<language>/<namespace>.json`, and evaluates it on first use. */
export const translationFiles = require.context('.', true, /^\.\/[a-z]{2}\/\w+\.json$/);
