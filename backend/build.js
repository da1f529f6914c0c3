import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/operator.ts', 'src/activityFileWorker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled. The others load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@taperline/domain'),
});
