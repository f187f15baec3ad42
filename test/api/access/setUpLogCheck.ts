import { PassThrough } from 'node:stream';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { afterEach, expect } from 'vitest';

const SENSITIVE_PATTERNS = {
  email: /@example\.com/,
  signInCode: /(?<![\w-])\d{6}(?![\w-])/,
  inviteCode: /\b[2-9a-hj-km-np-z]{16}\b/,
  sessionToken: /[\w-]{43}/,
  coordinate: /38\.6916|-9\.216/,
};

/** Returns a logger at the most verbose level. A test fails when it has logged a sensitive value. */
export function setUpLogCheck() {
  const lines: string[] = [];
  const stream = new PassThrough().on('data', (line) => lines.push(String(line)));

  afterEach(() => {
    const logText = lines.splice(0).join('');
    for (const [name, pattern] of Object.entries(SENSITIVE_PATTERNS)) {
      expect(pattern.exec(logText)?.[0], `Logged ${name}`).toBeUndefined();
    }
  });

  return { logger: createLogger('http', stream), getLogText: () => lines.join('') };
}
