import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { buildCityTable } from '../functions/tables/buildCityTable';

const FUNCTIONS_DIRECTORY = path.join(__dirname, '../functions');

// Bundled CommonJS dependencies call `require`, and data files are located through `__dirname`.
const COMMONJS_GLOBALS = [
  "import { createRequire as createBundleRequire } from 'node:module';",
  'const require = createBundleRequire(import.meta.url);',
  'const __dirname = import.meta.dirname;',
].join('\n');

/** Bundles everything but the Firebase SDKs, so `functions/` deploys without the workspaces. */
async function buildFunctions(): Promise<void> {
  await buildCityTable(path.join(FUNCTIONS_DIRECTORY, 'data'));

  const outputDirectory = path.join(FUNCTIONS_DIRECTORY, 'lib');
  const options = {
    entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'src/index.ts')],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm' as const,
    platform: 'node' as const,
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    banner: { js: COMMONJS_GLOBALS },
  };
  await build({ ...options, write: false });
  await rm(outputDirectory, { recursive: true, force: true });
  await build(options);
}

void buildFunctions();
