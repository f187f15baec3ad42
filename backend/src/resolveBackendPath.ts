import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved by package name, because the dev server runs this code from a bundle.
const BACKEND_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@wayfinch/backend/package.json'),
);

/** Returns the absolute form of `relativePath`, which starts at the backend's directory. */
export function resolveBackendPath(relativePath: string): string {
  return path.join(BACKEND_DIRECTORY, relativePath);
}
