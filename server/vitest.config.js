import { defineConfig } from 'vitest/config';

// A zone far from London exposes code that reads the process time zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each worker holds a connection pool, and PostgreSQL's default max_connections is 100.
    maxWorkers: 3,
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
