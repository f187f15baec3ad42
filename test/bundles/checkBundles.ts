import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError, runProgram } from '@wayfinch/backend/src/cli/runProgram.ts';
import { TEST_LOGINS } from '@wayfinch/dev-api/src/testLogins.ts';
import { z } from 'zod';

const MAX_BUNDLE_BYTES = 8_000_000;
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|bench)\/|\/react-native-web\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', ...bytecodeOptions],
    {
      cwd: MOBILE_DIRECTORY,
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.wayfinch.example',
        EXPO_OFFLINE: '1',
        ...process.env,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function readOutputJson(relativePath: string): Promise<unknown> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const bundle = await readFile(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = sourceMapSchema.parse(await readOutputJson(`${bundlePath}.map`));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const devContents = [
    ...sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    ...Object.values(TEST_LOGINS)
      .map((login) => login.email)
      .filter((email) => bundle.includes(email)),
  ];
  if (devContents.length > 0) {
    throw new OperatorError(`The ${platform} bundle contains ${devContents.join(', ')}`);
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new OperatorError(
      `The ${platform} bundle must be <= ${MAX_BUNDLE_BYTES} bytes, received ${bundle.length}`,
    );
  }
}

runProgram(async () => {
  exportBundles();
  const { fileMetadata } = metadataSchema.parse(await readOutputJson('metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata))
    await checkBundle(platform, bundle);
});
