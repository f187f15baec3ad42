import type { z } from 'zod';
import type { DownloadContext } from './downloadContext';

/** A JSON file whose value is also kept in memory. */
export function createJsonFile<Value>(
  { fileStorage, quota }: DownloadContext,
  path: string,
  schema: z.ZodType<Value>,
) {
  let content: { value: Value; json: string; sizeBytes: number } | undefined;

  async function restoreValue(): Promise<void> {
    const json = await fileStorage.readText(path);
    if (json === null) return;
    const sizeBytes = new TextEncoder().encode(json).length;
    content = { value: schema.parse(JSON.parse(json)), json, sizeBytes };
  }

  const getSizeBytes = () => content?.sizeBytes ?? 0;

  async function saveValue(value: Value): Promise<void> {
    const json = JSON.stringify(value);
    if (json === content?.json) return;
    const bytes = new TextEncoder().encode(json);
    const additionalBytes = Math.max(0, bytes.length - getSizeBytes());
    await quota.runWrite(additionalBytes, async () => {
      await fileStorage.writeFile(path, bytes);
      content = { value, json, sizeBytes: bytes.length };
    });
  }

  return { restoreValue, saveValue, getSizeBytes, getValue: () => content?.value };
}
