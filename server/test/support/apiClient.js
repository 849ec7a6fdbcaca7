import supertest from 'supertest';
import { assertResponseContract } from './responseContract.js';

/** An HTTP client that checks every response against openapi.json. */
export function createApiClient(baseUrl, getAccessToken) {
  /** With `file` (`{ content, name }`) the request is multipart, and `body` holds its text fields. */
  async function sendRequest(method, path, { query, headers, body, file } = {}) {
    const authorization = getAccessToken ? { Authorization: `Bearer ${await getAccessToken()}` } : {};
    const request = supertest(baseUrl)[method](path).query(query);
    request.set({ ...authorization, ...headers });
    const response = await (file
      ? request.field(body ?? {}).attach('file', file.content, file.name)
      : request.send(body));
    assertResponseContract(method, new URL(path, baseUrl).pathname, response);
    return response;
  }

  return {
    sendRequest,
    get: (path, query) => sendRequest('get', path, { query }),
    post: (path, body) => sendRequest('post', path, { body }),
    put: (path, body) => sendRequest('put', path, { body }),
    patch: (path, body) => sendRequest('patch', path, { body }),
    delete: (path, query) => sendRequest('delete', path, { query }),
  };
}
