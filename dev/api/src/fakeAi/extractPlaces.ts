import type { ExtractPlacesInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { PlaceExtraction } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import type { MessageReader } from './message/readMessage.ts';
import { listImpliedDestinationNames } from './trip/parseNames.ts';

const CATALOG_NAME_CONFIDENCE = 0.9;

/** Finds the names of catalog places in the texts. Images are not read. */
export async function extractPlaces(
  readMessage: MessageReader,
  { texts }: ExtractPlacesInput,
): Promise<PlaceExtraction> {
  const message = await readMessage(texts.join('\n'), { destinationNames: [], stopNames: [] });
  const names = message.mentions
    .filter((mention) => mention.kind === 'place' && mention.destinationName !== null)
    .map(({ name }) => name);
  return {
    city: listImpliedDestinationNames(message)[0] ?? null,
    countryCode: null,
    places: [...new Set(names)].map((name) => ({
      name,
      confidence: CATALOG_NAME_CONFIDENCE,
      category: null,
      lat: null,
      lng: null,
    })),
  };
}
