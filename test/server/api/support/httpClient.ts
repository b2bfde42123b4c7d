import axios from 'axios';

/** Accepts every status and leaves bodies compressed, so that tests see what was sent. */
export function createHttpClient(baseURL: string) {
  return axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    decompress: false,
    headers: { 'Accept-Encoding': 'identity' },
  });
}
