import type { ImportOutcome } from './endImport.ts';
import type { ImportContext } from './importContext.ts';
import { deriveTitle, readSource } from './readSource.ts';
import { resolveCandidates } from './resolveCandidates.ts';

export async function analyzeImport(context: ImportContext): Promise<ImportOutcome> {
  const { aiClient, database, job, signal, reportStage } = context;
  const { texts, jpegImages, error } = await readSource(context);
  const outcomeWithoutPlaces: ImportOutcome = {
    status: error ? 'failed' : 'empty',
    title: deriveTitle(texts),
    texts,
    error,
  };
  if (texts.length === 0) return outcomeWithoutPlaces;

  await reportStage('extracting');
  const extraction = await aiClient.extractPlaces(
    { texts: texts.map(({ text }) => text).filter(Boolean), jpegImages },
    { language: job.language, signal },
  );

  await reportStage('resolving');
  const { area, candidates } = await resolveCandidates(database, job.userId, extraction);
  if (candidates.length === 0) return { ...outcomeWithoutPlaces, area };
  return { ...outcomeWithoutPlaces, status: 'done', area, candidates };
}
