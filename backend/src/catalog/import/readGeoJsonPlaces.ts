import { z } from 'zod';
import { OperatorError } from '../../cli/runProgram.ts';
import type { SkippedRow } from './importReport.ts';
import { parseOsmFeature } from './parseOsmFeature.ts';
import type { PlaceRecord } from './placeRecord.ts';
import { readLines } from './textFiles.ts';

/** A collection is parsed in memory, which takes several times its size. */
const MAX_COLLECTION_LENGTH = 200_000_000;

const FEATURE_MARKER_PATTERN = /"type"\s*:\s*"Feature"/g;
const RECORD_SEPARATOR = '\u001e';

const collectionSchema = z.object({ features: z.array(z.unknown()) });

function parseJson(text: string): { value: unknown } | { message: string } {
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    return { message: String(error) };
  }
}

/** `featureLineNumbers` holds the line of the `type` member of each feature. */
async function readCollection(filePath: string) {
  let text = '';
  const featureLineNumbers: number[] = [];
  for await (const { line, lineNumber } of readLines(filePath)) {
    text += `${line}\n`;
    line.match(FEATURE_MARKER_PATTERN)?.forEach(() => featureLineNumbers.push(lineNumber));
    if (text.length > MAX_COLLECTION_LENGTH) {
      throw new OperatorError(
        `${filePath} has more than ${MAX_COLLECTION_LENGTH} characters. Export it as .geojsonseq, which has no limit.`,
      );
    }
  }

  const json = parseJson(text);
  if ('message' in json) throw new OperatorError(`${filePath} is not valid JSON. ${json.message}`);
  const collection = collectionSchema.safeParse(json.value);
  if (!collection.success) {
    throw new OperatorError(
      `${filePath} is not a GeoJSON FeatureCollection: it has no features array.`,
    );
  }
  return { features: collection.data.features, featureLineNumbers };
}

export async function* readGeoJsonPlaces(
  filePath: string,
): AsyncGenerator<PlaceRecord | SkippedRow> {
  const { features, featureLineNumbers } = await readCollection(filePath);
  const hasLineNumbers = featureLineNumbers.length === features.length;
  for (const [index, feature] of features.entries()) {
    const linePrefix = hasLineNumbers ? `line ${featureLineNumbers[index]}, ` : '';
    yield parseOsmFeature(feature, `${linePrefix}feature ${index + 1}`);
  }
}

/** Streams a file with one feature on each line (RFC 8142). */
export async function* readGeoJsonSequencePlaces(
  filePath: string,
): AsyncGenerator<PlaceRecord | SkippedRow> {
  for await (const { line, lineNumber } of readLines(filePath)) {
    const text = line.replace(RECORD_SEPARATOR, '').trim();
    if (!text) continue;

    const location = `line ${lineNumber}`;
    const json = parseJson(text);
    yield 'message' in json
      ? { location, cause: 'line is not valid JSON', detail: json.message }
      : parseOsmFeature(json.value, location);
  }
}
