import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY_URL = new URL('../../src/index.js', import.meta.url);

async function readListeningPort(stdout) {
  for await (const line of createInterface({ input: stdout })) {
    const { port } = JSON.parse(line);
    if (port) return port;
  }
  throw new Error('The server process exited before it logged a port');
}

/** Starts the production entry, or `entryUrl`, as a child process on a free loopback port. */
export async function startServerProcess(environment, entryUrl = PRODUCTION_ENTRY_URL) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      PUSH_GATEWAY_URL: '',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await readListeningPort(child.stdout);
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
