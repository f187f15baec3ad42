import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import {
  createFolder,
  listFolders,
} from '@wayfinch/backend/src/services/folders/folder.service.ts';
import { addMember } from '@wayfinch/backend/src/services/folders/folderAccess.ts';
import { createPlan, editPlan } from '@wayfinch/backend/src/services/plans/plan.service.ts';
import type { NewStop } from '@wayfinch/common';
import { TEST_LOGINS } from '../testLogins.ts';
import { findOrInsertDemoUser } from './findOrInsertDemoUser.ts';

function createPortoStop(placeSlug: string, fields: Partial<NewStop>): NewStop {
  return { id: randomUUID(), placeId: getCatalogPlaceId('porto', placeSlug), ...fields };
}

async function seedPortoPlan(
  dependencies: Dependencies,
  { folderId, ownerId, editorId }: { folderId: string; ownerId: string; editorId: string },
): Promise<void> {
  const planId = randomUUID();
  const ownerStops = [
    createPortoStop('sao-bento-station', { dayNumber: 1 }),
    createPortoStop('porto-cathedral', { dayNumber: 1 }),
    createPortoStop('bolsa-palace', { dayNumber: 1, note: 'Tickets are in Kai’s email' }),
    createPortoStop('livraria-lello', { dayNumber: 2 }),
    createPortoStop('clerigos-tower', { dayNumber: 2 }),
  ];
  const editorStops = [
    createPortoStop('adega-sao-nicolau', { dayNumber: 1, mealType: 'lunch' }),
    createPortoStop('ribeira-waterfront', { dayNumber: 1 }),
    createPortoStop('crystal-palace-gardens', { dayNumber: 2 }),
    createPortoStop('serralves', { note: 'If it rains' }),
  ];

  const plan = { title: 'Porto weekend', folderId, stops: ownerStops };
  const { version } = await createPlan(
    dependencies,
    { userId: ownerId },
    { planId, plan, customPlaces: [] },
  );
  await editPlan(dependencies, { userId: editorId }, planId, {
    version,
    edit: { type: 'addStops', stops: editorStops },
    customPlaces: [],
  });
}

/** Gives the two test logins a folder with one plan, unless the traveler already has a folder. */
export async function seedSharedFolder(dependencies: Dependencies): Promise<void> {
  const ownerId = await findOrInsertDemoUser(dependencies, TEST_LOGINS.traveler);
  const editorId = await findOrInsertDemoUser(dependencies, TEST_LOGINS.collaborator);
  if ((await listFolders(dependencies, ownerId)).items.length > 0) return;

  const folderId = randomUUID();
  await createFolder(dependencies, ownerId, { id: folderId, name: 'Portugal together' });
  await addMember(dependencies.database, { folderId, userId: editorId });
  await seedPortoPlan(dependencies, { folderId, ownerId, editorId });
}
