import { afterAll, beforeEach } from 'vitest';
import { DEFAULT_TEST_TIME, startTestServer } from './testServer.js';

/** Starts one server for the calling test file, and resets its time before each test. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.setCurrentTime(DEFAULT_TEST_TIME));
  afterAll(() => server.stopServer());
  return server;
}
