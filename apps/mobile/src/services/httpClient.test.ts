// Runs axios on React Native's own XMLHttpRequest and FormData, down to the native module.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { fileStorage } from './fileStorage';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (...args) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(...args),
    sendRequest: jest.fn(),
  },
}));

// axios looks for these globals when it is loaded.
Object.assign(globalThis, { XMLHttpRequest: NativeXMLHttpRequest, FormData: NativeFormData });
const { createHttpClient } = jest.requireActual('./httpClient');
const http = createHttpClient('https://api.toran.example');

async function answerRequest(responseBody) {
  await waitFor(() => expect(Networking.sendRequest).toHaveBeenCalled());
  const [, , url, headers, body, , , , onRequestId] = Networking.sendRequest.mock.calls[0];
  onRequestId(1);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [1, 200, {}, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [1, responseBody]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [1, '', false]);
  return { url, headers, body };
}

async function uploadLogo() {
  const uri = await fileStorage.writeFile('media/logo.png', new Uint8Array([1]));
  const form = new FormData();
  await fileStorage.appendFileToForm(form, 'file', 'media/logo.png');
  const [request] = await Promise.all([answerRequest('{}'), http.post('/media', form)]);
  return { uri, ...request };
}

test('an upload passes the native module a typed part that refers to the file', async () => {
  const { uri, body } = await uploadLogo();

  expect(body.getParts()).toMatchObject([
    {
      uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="logo.png"',
        'content-type': expect.stringContaining('/'),
      },
    },
  ]);
});

test('an upload leaves the multipart content type and boundary to the native module', async () => {
  const { headers } = await uploadLogo();

  expect(headers).not.toHaveProperty('content-type');
});

test('a download is decoded to its bytes', async () => {
  const [, response] = await Promise.all([
    answerRequest('AQID'),
    http.get('/media/1', { responseType: 'arraybuffer' }),
  ]);

  expect([...new Uint8Array(response.data)]).toEqual([1, 2, 3]);
});

test('an absolute URL cannot direct a request away from the API', () => {
  expect(http.getUri({ url: 'https://other.example/media/1' })).toMatch(
    /^https:\/\/api\.toran\.example\//,
  );
});
