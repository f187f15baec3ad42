import type { Dependencies } from '../dependencies.ts';
import { pingDatabase } from '../models/health.model.ts';

export async function checkHealth({ database }: Dependencies): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
