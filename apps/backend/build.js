// Usage: node build.js [output directory]
// Cloud Functions cannot install a workspace, so core is bundled and only the SDKs are installed.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { build } from 'esbuild';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

const sourceDirectory = import.meta.dirname;
const outputDirectory = process.argv[2] ?? path.join(sourceDirectory, 'dist');

await build({
  entryPoints: [path.join(sourceDirectory, 'index.cjs')],
  outfile: path.join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  external: EXTERNAL_PACKAGES,
  logLevel: 'info',
});

const { version, dependencies } = JSON.parse(
  await readFile(path.join(sourceDirectory, 'package.json'), 'utf8'),
);
const manifest = {
  name: 'callboard-functions',
  version,
  private: true,
  type: 'commonjs',
  main: 'index.js',
  dependencies: pick(dependencies, EXTERNAL_PACKAGES),
};
await writeFile(
  path.join(outputDirectory, 'package.json'),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
