import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { findOrInsertUser, updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import { seedCommunity } from './seedCommunity.ts';
import { seedModeration } from './seedModeration.ts';
import { seedSharedFolder } from './seedSharedFolder.ts';
import { seedSponsorships } from './seedSponsorships.ts';
import { seedTravelers } from './seedTravelers.ts';

async function seedTestLogins({ database, clock }: Dependencies): Promise<void> {
  for (const { email, displayName } of Object.values(TEST_LOGINS)) {
    const user = await findOrInsertUser(database, {
      email,
      language: 'en',
      createdAt: clock.now(),
    });
    if (!user.displayName) await updateUserRow(database, user.id, { displayName });
  }
}

/** Runs on every start, so each step leaves existing rows as they are. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  await seedTestLogins(dependencies);
  await seedSharedFolder(dependencies);
  await seedSponsorships(dependencies);
  await seedTravelers(dependencies);
  await seedCommunity(dependencies);
  await seedModeration(dependencies);
}
