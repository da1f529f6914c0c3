import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts` in Node. Jest runs `*.test.tsx` under the iOS and Android presets.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{domain,backend,src,admin,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
