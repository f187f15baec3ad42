import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { OperatorError } from '../../cli/runProgram.ts';

/** Streams a UTF-8 file without its byte order mark. */
export async function* readTextChunks(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const byteChunks: AsyncIterable<Buffer> = createReadStream(filePath);
  try {
    for await (const bytes of byteChunks) yield decoder.decode(bytes, { stream: true });
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as uncompressed UTF-8 text. ${String(error)}`);
  }
}

export async function* readLines(
  filePath: string,
): AsyncGenerator<{ line: string; lineNumber: number }> {
  const input = Readable.from(readTextChunks(filePath));
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      yield { line, lineNumber: ++lineNumber };
    }
  } finally {
    input.destroy();
  }
}
