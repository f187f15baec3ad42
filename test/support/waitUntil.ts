import { vi } from 'vitest';

/** Ends only a hung test. Vitest's default of 1 s fails a correct one on a loaded machine. */
const WAIT_OPTIONS = { timeout: 50_000, interval: 20 };

/** Resolves to the first truthy result of `getValue`. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, WAIT_OPTIONS);
}
