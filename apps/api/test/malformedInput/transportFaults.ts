import { gzipSync } from 'node:zlib';
import { MULTIPART_TYPE } from './httpRequests';

// Each fault is a description and a function that changes an encoded request.

function listHeaderFaults(name, values) {
  return values.map((value) => [
    `${name}: ${String(value).slice(0, 60)}`,
    (request) => ({ ...request, headers: { ...request.headers, [name]: value } }),
  ]);
}

function createContentFault(description, changeText) {
  return [
    description,
    (request) => ({
      ...request,
      content: Buffer.from(changeText(request.content.toString('latin1')), 'latin1'),
    }),
  ];
}

function createQueryFault(description, changeQuery) {
  return [
    description,
    (request) => {
      const [path, query] = request.url.split('?');
      return { ...request, url: `${path}?${changeQuery(query)}` };
    },
  ];
}

const COMMON_FAULTS = [
  createQueryFault('repeated query keys', (query) => `${query}&${query}`),
  createQueryFault('nested query keys', (query) => query.replaceAll('=', '[a][]=')),
  createQueryFault(
    'prototype query keys',
    (query) => `__proto__[isPolluted]=1&__proto__=1&%=%&${query}`,
  ),
  ...listHeaderFaults('authorization', [
    'Bearer',
    'Bearer a.b.c',
    'Bearer eyJhbGciOiJub25lIn0.e30.',
  ]),
  ...listHeaderFaults('idempotency-key', [['first', 'second']]),
  ...listHeaderFaults('x-forwarded-for', ['unknown, ::ffff:999.1.1.1%']),
];

const FILE_FAULTS = [
  ...listHeaderFaults('range', [
    'bytes=5-1',
    'bytes=-0',
    `bytes=${'9'.repeat(30)}-`,
    'bytes=0-0,2-2',
    'bytes=a',
    '=',
  ]),
  ...listHeaderFaults('if-match', ['"other"']),
  ...listHeaderFaults('if-unmodified-since', ['Thu, 01 Jan 1970 00:00:00 GMT', '+275760-09-14']),
];

const BODY_FAULTS = [
  createContentFault('an empty body', () => ''),
  createContentFault('half of the body', (text) => text.slice(0, text.length / 2)),
  createContentFault('invalid UTF-8', (text) => text.replaceAll('a', '\xed\xa0\x80\xff')),
  ...listHeaderFaults('content-encoding', ['gzip', 'br', 'unknown', '__proto__']),
  ...listHeaderFaults('content-type', [
    ...['', ';;=', 'text/plain', 'application/json', 'application/x-www-form-urlencoded'],
    ...['utf-16', 'utf-7', 'latin1', '"'].map((charset) => `application/json; charset=${charset}`),
    ...['', '; boundary=', '; boundary=other'].map((suffix) => MULTIPART_TYPE + suffix),
  ]),
  [
    'a truncated gzip stream',
    (request) => ({
      ...request,
      headers: { ...request.headers, 'content-encoding': 'gzip' },
      content: gzipSync(request.content).subarray(0, -9),
    }),
  ],
];

const JSON_FAULTS = [
  createContentFault('text after the JSON', (text) => `${text}}`),
  createContentFault('a byte order mark', (text) => `\xef\xbb\xbf${text}`),
  createContentFault('__proto__ in every object', (text) =>
    text.replaceAll('{"', '{"__proto__":{"isPolluted":true},"'),
  ),
];

const MULTIPART_FAULTS = [
  createContentFault('no closing boundary', (text) => text.replace('--boundary--', '')),
  createContentFault('bare line feeds', (text) => text.replaceAll('\r\n', '\n')),
  createContentFault('every part twice', (text) => text.replace('--boundary--\r\n', '') + text),
  createContentFault('a damaged file', (text) => text.replace(/IDAT.{4}/s, 'IDATxxxx')),
  createContentFault('an unknown part charset', (text) =>
    text.replaceAll('"\r\n\r\n', '"\r\nContent-Type: text/plain; charset=unknown\r\n\r\n'),
  ),
  ...['', '\0', '__proto__', '__proto__[isPolluted]', 'id[4294967294]', 'a'.repeat(20_000)].flatMap(
    (name) =>
      ['id', 'file'].map((field) =>
        createContentFault(`${field} named ${JSON.stringify(name.slice(0, 30))}`, (text) =>
          text.replace(` name="${field}"`, ` name="${name}"`),
        ),
      ),
  ),
  ...['', '../../a.png', 'a\0.png'].map((name) =>
    createContentFault(`the file name ${JSON.stringify(name)}`, (text) =>
      text.replace('a.png', name),
    ),
  ),
];

export function listTransportFaults({ bodyType }, isFileResponse) {
  const formatFaults = bodyType === MULTIPART_TYPE ? MULTIPART_FAULTS : JSON_FAULTS;
  return [
    ...COMMON_FAULTS,
    ...(isFileResponse ? FILE_FAULTS : []),
    ...(bodyType ? [...BODY_FAULTS, ...formatFaults] : []),
  ];
}
