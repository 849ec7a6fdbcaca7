import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Starts a loopback stand-in for gorush. `sendResponse(res, requestCount)` answers each request. */
export async function startPushGateway(sendResponse = (res) => res.json({ logs: [] })) {
  const batches = [];
  const httpServer = express()
    .post('/api/push', express.json(), (req, res) => {
      batches.push(req.body.notifications);
      sendResponse(res, batches.length);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close());
  return { batches, url: `http://127.0.0.1:${httpServer.address().port}/` };
}
