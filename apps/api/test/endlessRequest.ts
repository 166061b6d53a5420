import { connect } from 'node:net';

const CHUNK = Buffer.from(`10000\r\n${' '.repeat(0x10000)}\r\n`);

/**
 * Sends `prefix` and then spaces as a chunked body, until `server` closes the connection. Returns
 * the response, and how many bytes the server had read when it responded and in total.
 */
export async function sendEndlessRequest(server, requestLine, headers, prefix = ' ') {
  const byteCounts = new Promise((resolve) => {
    server.once('request', ({ socket }, response) => {
      let byteCountAtResponse;
      response.once('finish', () => (byteCountAtResponse = socket.bytesRead));
      socket.once('close', () => resolve({ byteCountAtResponse, byteCount: socket.bytesRead }));
    });
  });
  const socket = connect(server.address().port, '127.0.0.1');
  let responseText = '';
  socket.on('data', (data) => (responseText += data));
  // The server resets the connection.
  socket.on('error', () => {});
  const closed = new Promise((resolve) => socket.once('close', resolve));

  const headerLines = Object.entries({
    Host: 'localhost',
    'Transfer-Encoding': 'chunked',
    ...headers,
  })
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
  socket.write(`${requestLine} HTTP/1.1\r\n${headerLines}\r\n`);
  socket.write(`${prefix.length.toString(16)}\r\n${prefix}\r\n`);
  function sendChunk() {
    socket.write(CHUNK, (error) => error || setImmediate(sendChunk));
  }
  sendChunk();

  await closed;
  return { status: Number(responseText.split(' ')[1]), responseText, ...(await byteCounts) };
}
