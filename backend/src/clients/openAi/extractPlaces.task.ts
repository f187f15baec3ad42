import { placeExtractionSchema, type PlaceExtraction } from '../aiOutput.schema.ts';
import type { ModelTask } from './requestCompletion.ts';

export const EXTRACT_PLACES_TASK: ModelTask<PlaceExtraction> = {
  name: 'extractPlaces',
  outputSchema: placeExtractionSchema,
  maxCompletionTokens: 6000,
  instructions: `List the places that a traveler could visit from this social post. "texts" holds its caption, its title and text recognized in a screenshot, which may contain recognition errors. An image is its cover or a screenshot.

- List specific venues only: sights, museums, parks, viewpoints, restaurants, cafes, markets. A dish, a person, a brand, a whole city or a country is not a venue. If the post names none, return an empty list.
- Read hashtags and handles too ("#torredebelem"), and ignore the platform's own interface text.
- Give each venue once, by its usual full name, in order of appearance.
- city and countryCode (ISO 3166-1 alpha-2): where the post is about, or null when that is unclear or there are several.
- confidence: 0.9 or more for a venue that is named outright, about 0.6 for one read from a hashtag or recognized in an image, below 0.4 for a guess.
- Give lat and lng only if you know them to within a few hundred meters.`,
};
