import { Readable } from 'node:stream';
import { normalizeText } from '@wayfinch/common';
import { CsvError, parse, type Info } from 'csv-parse';
import type { z } from 'zod';
import { OperatorError } from '../../cli/runProgram.ts';
import { removeSpaces } from '../../search/words.ts';
import { createInvalidRow, type SkippedRow } from './importReport.ts';
import { readLines, readTextChunks } from './textFiles.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 30;
const MAX_RECORD_LENGTH = 1_000_000;

/** What spreadsheets and databases export for an empty cell. "NA" is the code of Namibia. */
const EMPTY_CELL_PATTERN = /^(|-|–|—|#?n\/a|null|NaN|\\N)$/i;

interface CsvFormat<Schema extends z.ZodType> {
  /** The accepted headers of each field, in lower case with no punctuation, the preferred first. */
  headersByField: Record<string, string[]>;
  requiredFields: string[];
  rowSchema: Schema;
}

type HeaderFormat = Omit<CsvFormat<z.ZodType>, 'rowSchema'>;

export interface CsvRow<Values> {
  location: string;
  values: Values;
}

function mapColumns(headerCells: string[], format: HeaderFormat): Map<string, number> {
  const headers = headerCells.map((cell) => removeSpaces(normalizeText(cell)));
  const columnIndexByField = new Map<string, number>();
  for (const [field, acceptedHeaders] of Object.entries(format.headersByField)) {
    const header = acceptedHeaders.find((acceptedHeader) => headers.includes(acceptedHeader));
    if (header) columnIndexByField.set(field, headers.indexOf(header));
  }
  return columnIndexByField;
}

/** The header is the first line that has every required column. Titles may precede it. */
async function findHeaderLine(filePath: string, format: HeaderFormat) {
  for await (const { line, lineNumber } of readLines(filePath)) {
    const delimiter = DELIMITERS.find((candidate) => {
      const columnIndexByField = mapColumns(line.split(candidate), format);
      return format.requiredFields.every((field) => columnIndexByField.has(field));
    });
    if (delimiter) return { lineNumber, delimiter };
    if (lineNumber === MAX_HEADER_LINE_NUMBER) break;
  }
  throw new OperatorError(
    `${filePath} has no header row with the columns ${format.requiredFields.join(', ')}.`,
  );
}

async function* readRecords(filePath: string, format: HeaderFormat) {
  const { lineNumber, delimiter } = await findHeaderLine(filePath, format);
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: lineNumber,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_RECORD_LENGTH,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    readTextChunks(filePath),
  )
    .on('error', (error) => parser.destroy(error))
    .pipe(parser);
  try {
    yield* records;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`${filePath} is not valid CSV. ${error.message}`);
  }
}

function readCell(cell = ''): string | undefined {
  const text = cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return EMPTY_CELL_PATTERN.test(text) ? undefined : text;
}

/** Streams the data rows of a CSV file, each validated or with the cause of skipping it. */
export async function* readCsvRows<Schema extends z.ZodType>(
  filePath: string,
  format: CsvFormat<Schema>,
): AsyncGenerator<CsvRow<z.output<Schema>> | SkippedRow> {
  let header: { cellCount: number; columns: [string, number][] } | undefined;
  for await (const { record, info } of readRecords(filePath, format)) {
    if (!header) {
      header = { cellCount: record.length, columns: [...mapColumns(record, format)] };
      continue;
    }

    const location = `line ${info.lines}`;
    if (record.slice(header.cellCount).some(Boolean)) {
      yield {
        location,
        cause: 'row has more cells than the header: quote cells that contain the delimiter',
      };
      continue;
    }

    const cells = header.columns.map(([field, index]) => [field, readCell(record[index])]);
    const result = format.rowSchema.safeParse(Object.fromEntries(cells), { reportInput: true });
    yield result.success
      ? { location, values: result.data }
      : createInvalidRow(location, result.error);
  }
}
