import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { RawText } from './values';

export const MULTIPART_TYPE = 'multipart/form-data';

/** Node refuses a longer URL or header with its own 431, before any route. */
const MAX_HEADER_LENGTH = 8000;
const PLACEHOLDER = 'raw-text-placeholder';

function encodeJson(value) {
  let rawText;
  const json = JSON.stringify(value, (_key, member) => {
    if (member instanceof RawText) {
      rawText = member.text;
      return PLACEHOLDER;
    }
    return member;
  });
  return json?.replace(`"${PLACEHOLDER}"`, () => rawText);
}

function encodeText(value) {
  return typeof value === 'string' ? value : encodeJson(value);
}

function encodeUrlText(value) {
  const text = encodeText(value) ?? '';
  const encodedText = value instanceof RawText ? text : encodeURIComponent(text.toWellFormed());
  return encodedText.slice(0, MAX_HEADER_LENGTH);
}

/** HTTP cannot carry control characters in a header. Other characters are sent as UTF-8. */
function encodeHeaderText(value) {
  const text = encodeText(value).replace(/\p{Control}/gu, '');
  return Buffer.from(text).toString('latin1').slice(0, MAX_HEADER_LENGTH);
}

function listDefinedEntries(values) {
  return Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
}

function encodeMultipart(body) {
  const parts = listDefinedEntries(body).flatMap(([name, value]) => {
    const isFile = Buffer.isBuffer(value);
    const disposition = `form-data; name="${name}"${isFile ? '; filename="a.png"' : ''}`;
    const header = `--boundary\r\nContent-Disposition: ${disposition}\r\n\r\n`;
    return [header, isFile ? value : encodeText(value), '\r\n'];
  });
  return Buffer.concat([...parts, '--boundary--\r\n'].map((part) => Buffer.from(part)));
}

/** Converts the values of a request to `{ method, url, headers, content }`. */
export function encodeRequest(
  { method, path, bodyType },
  { accessToken, params, query, headers, body },
) {
  const isMultipart = bodyType === MULTIPART_TYPE;
  const queryString = listDefinedEntries(query)
    .map(([name, value]) => `${name}=${encodeUrlText(value)}`)
    .join('&');
  // An empty path segment would select another route.
  const urlPath = path.replace(
    /\{(\w+)\}/g,
    (_match, name) => encodeUrlText(params[name]) || '%20',
  );
  const headerEntries = listDefinedEntries({
    authorization: `Bearer ${accessToken}`,
    'content-type': isMultipart ? `${bodyType}; boundary=boundary` : bodyType,
    ...headers,
  });
  return {
    method,
    url: `${urlPath}?${queryString}`,
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name, encodeHeaderText(value)]),
    ),
    content: isMultipart ? encodeMultipart(body) : Buffer.from(encodeJson(body) ?? ''),
  };
}

/** Sends the request unchanged, which supertest does not do for a malformed URL. */
export async function sendRequest(server, { method, url, headers, content }) {
  const request = startRequest({
    host: '127.0.0.1',
    port: server.address().port,
    method,
    path: url,
    headers: { ...headers, 'content-length': content.length },
  });
  const [response] = await once(request.end(content), 'response');
  const responseContent = await buffer(response);
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return { status: response.statusCode, body: isJson ? JSON.parse(responseContent) : undefined };
}
