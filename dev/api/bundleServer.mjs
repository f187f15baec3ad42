// Compiles the dev server into dist/. Loading its 500 source files through tsx takes a second more.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const WORKSPACE_DIRECTORIES = ['.', '../../backend', '../../common'];

function listLibraryNames(workspaceDirectory) {
  const manifestPath = path.join(import.meta.dirname, workspaceDirectory, 'package.json');
  const { dependencies, devDependencies } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const names = Object.keys({ ...dependencies, ...devDependencies });
  return names.filter((name) => !name.startsWith('@wayfinch/'));
}

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  external: WORKSPACE_DIRECTORIES.flatMap(listLibraryNames),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  sourcemap: true,
  sourcesContent: false,
});
