import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';

export async function seedSponsorships(_dependencies: Dependencies): Promise<void> {}
