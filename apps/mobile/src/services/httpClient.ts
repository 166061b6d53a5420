import { create, type AxiosInstance } from 'axios';

export function createHttpClient(apiBaseUrl: string): AxiosInstance {
  return create({
    baseURL: apiBaseUrl,
    // Only XMLHttpRequest reports upload progress and sends `{ uri }` form parts from disk.
    adapter: 'xhr',
    // Keeps the bearer token from being sent to another host.
    allowAbsoluteUrls: false,
  });
}
