import path from 'node:path';
import { groupIntoBatches, writeBatches } from '../../database/batches.ts';
import type { Database } from '../../database/database.ts';
import {
  listPossibleDuplicates,
  upsertPublicPlaces,
  vacuumPlaces,
  type PublicPlace,
} from '../../models/catalogPlace.model.ts';
import { findCitiesAt } from '../../models/city.model.ts';
import {
  listDestinationOutlines,
  type DestinationOutline,
} from '../../models/destination.model.ts';
import { createSearchColumns } from '../../search/searchColumns.ts';
import { createImportedPlace } from './createImportedPlace.ts';
import {
  createImportReport,
  recordOutcome,
  recordSkippedRow,
  type ImportOptions,
  type ImportReport,
  type SkippedRow,
} from './importReport.ts';
import { MAX_CURATED_DUPLICATE_DISTANCE_M, mergePlaces } from './mergePlaces.ts';
import type { PlaceRecord } from './placeRecord.ts';
import { readCsvPlaces } from './readCsvPlaces.ts';
import { readGeoJsonPlaces, readGeoJsonSequencePlaces } from './readGeoJsonPlaces.ts';

const BATCH_SIZE = 500;

interface ImportContext {
  database: Database;
  destinations: DestinationOutline[];
  report: ImportReport;
}

export function readPlaceRecords(filePath: string): AsyncGenerator<PlaceRecord | SkippedRow> {
  switch (path.extname(filePath).toLowerCase()) {
    case '.geojson':
    case '.json':
      return readGeoJsonPlaces(filePath);
    case '.geojsonseq':
    case '.geojsonl':
      return readGeoJsonSequencePlaces(filePath);
    default:
      return readCsvPlaces(filePath);
  }
}

async function* readPlaceBatches(
  { database, destinations, report }: ImportContext,
  filePath: string,
): AsyncGenerator<PublicPlace[]> {
  for await (const rows of groupIntoBatches(readPlaceRecords(filePath), BATCH_SIZE)) {
    const records: PlaceRecord[] = [];
    for (const row of rows) {
      if ('cause' in row) recordSkippedRow(report, row);
      else records.push(row);
    }
    const cities = await findCitiesAt(database, records);
    yield records.map((record, index) =>
      createImportedPlace(record, { destinations, city: cities[index] }),
    );
  }
}

async function writePlaces(
  { database, destinations, report }: ImportContext,
  places: PublicPlace[],
): Promise<void> {
  const storedPlaces = await listPossibleDuplicates(
    database,
    places,
    MAX_CURATED_DUPLICATE_DISTANCE_M,
  );
  const { changedPlaces, outcomes } = mergePlaces(storedPlaces, places);
  const rows = changedPlaces.map((place) => {
    const destination = destinations.find(({ id }) => id === place.destinationId);
    return { place, searchColumns: createSearchColumns(place, destination?.alternateNames ?? []) };
  });
  await upsertPublicPlaces(database, rows);
  for (const outcome of outcomes) recordOutcome(report, outcome);
}

/** Imports a CSV or OSM GeoJSON file. Each batch commits alone, and a rerun changes nothing. */
export async function importPlaces(
  database: Database,
  { filePath, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const report = createImportReport();
  const context = { database, destinations: await listDestinationOutlines(database), report };
  await writeBatches(readPlaceBatches(context, filePath), async (places) => {
    await writePlaces(context, places);
    onProgress?.(report.rowCount);
  });
  await vacuumPlaces(database);
  return report;
}
