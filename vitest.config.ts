import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/*.test.ts'] } },
      // Each file has a server and a database of its own, so they need not each load the server's code as well.
      {
        extends: true,
        test: { name: 'server', include: ['test/server/*.test.ts'], isolate: false, restoreMocks: true },
      },
    ],
    // More would use up PostgreSQL's default 100 connections.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
