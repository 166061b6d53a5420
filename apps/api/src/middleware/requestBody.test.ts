import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request as sendHttpRequest } from 'node:http';
import { brotliCompressSync, constants, deflateSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { sendEndlessRequest } from '../../test/endlessRequest';
import { createImage, getOutcome, uploadFile } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
/** What the socket can deliver between the first excess byte and the response. */
const READ_AHEAD_BYTE_COUNT = 4 * MEGABYTE;
const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const { server, signIn } = await createTestContext();
const { client, accessToken } = await signIn();
const authorization = { Authorization: `Bearer ${accessToken}` };
const jsonHeaders = { ...authorization, 'Content-Type': 'application/json' };
const formHeaders = { 'Content-Type': 'application/x-www-form-urlencoded' };
const uploadHeaders = {
  ...authorization,
  'Content-Type': 'multipart/form-data; boundary=boundary',
};

function compressBrotli(text) {
  return brotliCompressSync(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } });
}

function patchProfile(body) {
  return client
    .patch('/profile')
    .type('json')
    .serialize(() => body)
    .send(body);
}

test('a JSON body of 512 KB is accepted', async () => {
  expect(getOutcome(await patchProfile('{}'.padEnd(512 * KILOBYTE)))).toBe('200');
});

test('a JSON body of one byte more is refused with the limit', async () => {
  const { body } = await patchProfile('{}'.padEnd(512 * KILOBYTE + 1));

  expect(body.error).toEqual({
    code: 'payload_too_large',
    message: 'The body exceeds 524288 bytes',
  });
});

test.each([
  ['gzip', gzipSync],
  ['deflate', deflateSync],
  ['br', compressBrotli],
])('a small %s body that expands past the limit is refused', async (encoding, compress) => {
  const body = compress('{}'.padEnd(8 * MEGABYTE));

  const response = await patchProfile(body).set('Content-Encoding', encoding);

  expect(getOutcome(response)).toBe('413 payload_too_large');
});

test.each([
  ['PATCH', '/profile', jsonHeaders],
  ['POST', '/media', uploadHeaders],
  ['POST', '/delete-account', formHeaders],
])('%s %s refuses a declared length of 1 GB before any byte', async (method, path, headers) => {
  const request = sendHttpRequest({
    host: '127.0.0.1',
    port: server.address().port,
    method,
    path,
    headers: { ...headers, 'Content-Length': 1024 * MEGABYTE },
  });
  request.flushHeaders();

  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test.each([
  ['JSON body', 512 * KILOBYTE, 'PATCH /profile', jsonHeaders, '{'],
  ['form', 16 * KILOBYTE, 'POST /delete-account', formHeaders, 'recipient='],
  ['file', 40 * MEGABYTE, 'POST /media', uploadHeaders, FILE_PART_HEADER],
  ['multipart preamble', 40 * MEGABYTE, 'POST /media', uploadHeaders, 'preamble'],
])('an endless %s is refused after %i bytes', async (_description, limit, ...request) => {
  const { status, responseText, byteCountAtResponse } = await sendEndlessRequest(
    server,
    ...request,
  );

  expect(status).toBe(413);
  expect(responseText).toContain(`exceeds ${limit} bytes`);
  expect(byteCountAtResponse).toBeLessThan(limit + READ_AHEAD_BYTE_COUNT);
});

test.each([
  [413, 'PATCH /profile', jsonHeaders],
  [401, 'POST /media', {}],
  [404, 'POST /unknown', {}],
  [200, 'GET /health', {}],
])(
  'after a %i, %s discards at most 48 MB of an endless body',
  async (expectedStatus, ...request) => {
    const { status, byteCount } = await sendEndlessRequest(server, ...request);

    expect(status).toBe(expectedStatus);
    expect(byteCount).toBeLessThan(48 * MEGABYTE + READ_AHEAD_BYTE_COUNT);
  },
);

test.each([
  ['an accepted', '200', () => createImage(8, 8).png().toBuffer()],
  ['a refused', '415 unsupported_media_type', () => Buffer.from('not an image')],
])(
  'the temporary file of %s upload is deleted',
  async (_description, expectedOutcome, createFile) => {
    const receivedRequest = once(server, 'request');

    const response = await uploadFile(client, await createFile());

    const [{ file }] = await receivedRequest;
    expect(getOutcome(response)).toBe(expectedOutcome);
    await expect.poll(() => existsSync(file.path)).toBe(false);
  },
);
