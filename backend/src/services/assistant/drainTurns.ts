import { setTimeout as waitForMs } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies.ts';
import { endTurn } from './turn.service.ts';

const DRAIN_POLL_INTERVAL_MS = 50;

/**
 * Waits for the replies that this instance generates, with or without an open request. Once
 * `deadlineSignal` aborts, fails and refunds them, so that the app offers Retry at once.
 */
export async function drainTurns(
  dependencies: Dependencies,
  deadlineSignal: AbortSignal,
): Promise<void> {
  const { runningTurns } = dependencies;
  while (runningTurns.size > 0 && !deadlineSignal.aborted) {
    await waitForMs(DRAIN_POLL_INTERVAL_MS);
  }
  for (const turn of runningTurns) {
    await endTurn(dependencies, turn, { status: 'failed', errorCode: 'AI_UNAVAILABLE' });
  }
}
