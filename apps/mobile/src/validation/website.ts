import { countCodePoints, normalizeIdentifier } from './text';

const MAX_WEBSITE_LENGTH = 200;
const MAX_PORT = 65_535;

// React Native's `URL` accepts almost any string, so it cannot validate one.
const URL_PATTERN = /^(?:(https?):\/\/)?([^/?#:]+)(:\d+)?([/?#]\S*)?$/i;
const HOST_PATTERN = /^(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** Returns an http or https URL with its host in lower case, or null if `text` is not a website. */
export function parseWebsite(text: string): string | null {
  const [, scheme = 'https', host = '', port = '', path = ''] =
    URL_PATTERN.exec(normalizeIdentifier(text)) ?? [];
  const origin = `${scheme}://${host}${port}`.toLowerCase();
  const website = path === '/' ? origin : origin + path;
  const isValid =
    countCodePoints(website) <= MAX_WEBSITE_LENGTH &&
    HOST_PATTERN.test(host) &&
    Number(port.slice(1)) <= MAX_PORT;
  return isValid ? website : null;
}
