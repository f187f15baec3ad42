import { hash } from 'node:crypto';
import path from 'node:path';
import { idSchema } from '@wayfinch/common';
import { z } from 'zod';
import type { AdminContext } from '../../cli/adminCommand.ts';
import type { Database } from '../../database/database.ts';
import { listPublicPlaceIds } from '../../models/catalogPlace.model.ts';
import { insertImage } from '../../models/image.model.ts';
import { insertPlacePhoto, updateImportedPhotoCredit } from '../../models/placePhoto.model.ts';
import { normalizeImage, type NormalizedImage } from '../../services/image.service.ts';
import { listPlaceIdsByFullName } from '../../services/places/geocoding.service.ts';
import { getCatalogPlaceId } from '../catalogFiles.ts';
import {
  createImportReport,
  recordOutcome,
  recordSkippedRow,
  type ImportOptions,
  type ImportReport,
  type SkippedRow,
} from './importReport.ts';
import { requiredTextSchema, WIKIDATA_ID_PATTERN } from './placeRecord.ts';
import { readCsvRows, type CsvRow } from './readCsvRows.ts';
import { isHttpUrl, readImageBytes } from './readImageBytes.ts';

const MAX_PHOTO_EDGE_PX = 1600;
const MAX_CREDIT_LENGTH = 200;

const rowSchema = z.object({
  place: requiredTextSchema,
  image: requiredTextSchema,
  credit: requiredTextSchema
    .normalize('NFC')
    .max(MAX_CREDIT_LENGTH, `must have at most ${MAX_CREDIT_LENGTH} characters`),
});

const CSV_FORMAT = {
  headersByField: {
    place: ['place', 'placeid', 'wikidataid', 'qid', 'placename', 'name'],
    image: ['image', 'photo', 'file', 'url', 'imageurl', 'imagefile'],
    credit: ['credit', 'attribution'],
  },
  requiredFields: ['place', 'image', 'credit'],
  rowSchema,
};

/** `reference` is a place id, a Wikidata id, "destination/slug", or a name with an optional city. */
function resolvePlaceIds(database: Database, reference: string): Promise<string[]> {
  if (idSchema.safeParse(reference).success) return listPublicPlaceIds(database, { id: reference });

  const wikidataId = reference.toUpperCase();
  if (WIKIDATA_ID_PATTERN.test(wikidataId)) return listPublicPlaceIds(database, { wikidataId });

  const [, destinationSlug, placeSlug] =
    /^([a-z-]+)\/([a-z\d-]+)$/.exec(reference.toLowerCase()) ?? [];
  return destinationSlug && placeSlug
    ? listPublicPlaceIds(database, { id: getCatalogPlaceId(destinationSlug, placeSlug) })
    : listPlaceIdsByFullName(database, reference);
}

async function importPhoto(
  { database, clock }: AdminContext,
  { location, values }: CsvRow<z.output<typeof rowSchema>>,
  baseDirectory: string,
): Promise<'added' | 'already stored' | SkippedRow> {
  const [placeId, otherPlaceId] = await resolvePlaceIds(database, values.place);
  if (!placeId) return { location, cause: 'place not found', detail: values.place };
  if (otherPlaceId) {
    return {
      location,
      cause: 'place is ambiguous: add its city or use its id',
      detail: values.place,
    };
  }

  // A URL identifies its photo, so a rerun downloads nothing. A file is identified by its content.
  const isUrl = isHttpUrl(values.image);
  const photo = { placeId, credit: values.credit, sourceHash: hash('sha256', values.image) };
  if (isUrl && (await updateImportedPhotoCredit(database, photo))) return 'already stored';

  let image: NormalizedImage;
  try {
    const source = isUrl ? values.image : path.resolve(baseDirectory, values.image);
    image = await normalizeImage(await readImageBytes(source), MAX_PHOTO_EDGE_PX);
  } catch (error) {
    return { location, cause: 'image cannot be read', detail: String(error) };
  }

  if (!isUrl) photo.sourceHash = hash('sha256', image.jpeg);
  if (await updateImportedPhotoCredit(database, photo)) return 'already stored';

  await database.transaction().execute(async (transaction) => {
    const imageId = await insertImage(transaction, { ...image, createdAt: clock.now() });
    await insertPlacePhoto(transaction, { ...photo, imageId });
  });
  return 'added';
}

/** Imports a CSV of place, image and credit. Image paths are relative to the CSV file. */
export async function importPhotos(
  context: AdminContext,
  { filePath, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const report = createImportReport();
  for await (const row of readCsvRows(filePath, CSV_FORMAT)) {
    const outcome = 'cause' in row ? row : await importPhoto(context, row, path.dirname(filePath));
    if (typeof outcome === 'string') recordOutcome(report, outcome);
    else recordSkippedRow(report, outcome);
    onProgress?.(report.rowCount);
  }
  return report;
}
