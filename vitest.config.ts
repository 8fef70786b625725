import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{unit,server}/**/*.test.{ts,tsx}'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
