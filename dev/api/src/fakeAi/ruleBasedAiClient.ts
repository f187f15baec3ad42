import type { AiClient } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Database } from '@wayfinch/backend/src/database/database.ts';
import type { Language } from '@wayfinch/common';
import { answerQuestion } from './answer/answerQuestion.ts';
import { loadCatalogIndex, type CatalogIndex } from './catalogIndex.ts';
import { extractPlaces } from './extraction/extractPlaces.ts';
import { readMessage, type MessageReader } from './message/readMessage.ts';
import { parseTripRequest } from './parseTripRequest.ts';
import { rankPlaces } from './rankPlaces.ts';

/** Stands in for a model by applying the tables in glossary/ and vocabulary/ to the catalog. */
export function createRuleBasedAiClient(database: Database): AiClient {
  let catalog: CatalogIndex | undefined;

  async function getCatalog(): Promise<CatalogIndex> {
    catalog ??= await loadCatalogIndex(database);
    return catalog;
  }

  function createMessageReader(language: Language): MessageReader {
    return async (source, knownNames) =>
      readMessage({ database, catalog: await getCatalog(), language }, source, knownNames);
  }

  return {
    parseTripRequest: (input, { language }) =>
      parseTripRequest(createMessageReader(language), input, language),
    suggestPlaces: (input, { language }) => Promise.resolve(rankPlaces(input, language)),
    answerQuestion: (input, { language }) => answerQuestion(createMessageReader(language), input),
    extractPlaces: async (input) => extractPlaces(await getCatalog(), input),
    // Rules can neither translate nor know anything that the catalog does not say.
    describePlace: () => Promise.resolve({ text: null }),
  };
}
