import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import { findOrInsertDemoUser } from './findOrInsertDemoUser.ts';
import { seedCommunity } from './seedCommunity.ts';
import { seedModeration } from './seedModeration.ts';
import { seedSharedFolder } from './seedSharedFolder.ts';
import { seedSponsorships } from './seedSponsorships.ts';
import { seedTravelers } from './seedTravelers.ts';

/** Runs on every start, so each step leaves existing rows as they are. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) await findOrInsertDemoUser(dependencies, login);
  await seedSharedFolder(dependencies);
  await seedSponsorships(dependencies);
  await seedTravelers(dependencies);
  await seedCommunity(dependencies);
  await seedModeration(dependencies);
}
