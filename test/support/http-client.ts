// Jest resolves `axios` to its React Native build, which has no Node adapter.
import axios from 'axios/dist/node/axios.cjs';

export function createTestHttpClient(apiUrl = process.env.TEST_API_URL) {
  return axios.create({ baseURL: apiUrl, adapter: axios.getAdapter('http'), proxy: false });
}
