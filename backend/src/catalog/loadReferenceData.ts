import type { Database } from '../database/database.ts';
import { vacuumPlaces } from '../models/catalogPlace.model.ts';
import { listCatalogFileHashes } from '../models/destination.model.ts';
import { readCatalogFiles } from './catalogFiles.ts';
import { loadGazetteer } from './gazetteer/loadGazetteer.ts';

async function loadChangedCatalogFiles(database: Database): Promise<void> {
  const changedFiles = await readCatalogFiles(await listCatalogFileHashes(database));
  if (changedFiles.length === 0) return;

  // Imported on demand, because the opening-hours parser would slow every start.
  const { loadCatalogFile } = await import('./loadCatalogFile.ts');
  for (const file of changedFiles) await loadCatalogFile(database, file);
  await vacuumPlaces(database);
}

/** Loads the gazetteer once, and the catalog files that changed since the last load. */
export async function loadReferenceData(database: Database): Promise<void> {
  await Promise.all([loadGazetteer(database), loadChangedCatalogFiles(database)]);
}
