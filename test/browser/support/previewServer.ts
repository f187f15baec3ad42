import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { listenOnPort } from '@wayfinch/backend/src/startServer.ts';
import express from 'express';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');

/** Exports and serves the preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export async function setUpPreviewServer(): Promise<() => void> {
  if (process.env.PREVIEW_URL) return () => undefined;

  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(express().use(express.static(path.join(PREVIEW_DIRECTORY, 'dist'))));
  // Test workers inherit the variable.
  process.env.PREVIEW_URL = `http://127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`;
  return () => void server.close();
}
