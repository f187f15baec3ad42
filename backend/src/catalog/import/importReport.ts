import type { z } from 'zod';

const MAX_EXAMPLES_PER_CAUSE = 20;

/** `location` tells the operator where the row is, such as "line 12". */
export interface SkippedRow {
  location: string;
  cause: string;
  /** The offending value. */
  detail?: string;
}

export interface ImportOptions {
  filePath: string;
  onProgress?: (rowCount: number) => void;
}

export interface ImportReport {
  rowCount: number;
  countByOutcome: Map<string, number>;
  skippedRowsByCause: Map<string, { rowCount: number; examples: SkippedRow[] }>;
}

export function createImportReport(): ImportReport {
  return { rowCount: 0, countByOutcome: new Map(), skippedRowsByCause: new Map() };
}

export function recordOutcome(report: ImportReport, outcome: string): void {
  report.rowCount++;
  report.countByOutcome.set(outcome, (report.countByOutcome.get(outcome) ?? 0) + 1);
}

export function recordSkippedRow(report: ImportReport, row: SkippedRow): void {
  recordOutcome(report, 'skipped');
  const group = report.skippedRowsByCause.get(row.cause) ?? { rowCount: 0, examples: [] };
  group.rowCount++;
  if (group.examples.length < MAX_EXAMPLES_PER_CAUSE) group.examples.push(row);
  report.skippedRowsByCause.set(row.cause, group);
}

/** `error` comes from a parse with `reportInput`. */
export function createInvalidRow(location: string, error: z.ZodError): SkippedRow {
  const [issue] = error.issues;
  const detail = typeof issue?.input === 'object' ? undefined : JSON.stringify(issue?.input);
  return { location, cause: `${issue?.path.join('.')} ${issue?.message}`.trim(), detail };
}

export function formatImportReport(report: ImportReport): string {
  const counts = [...report.countByOutcome].map(([outcome, count]) => `${count} ${outcome}`);
  const lines = [`Read ${report.rowCount} rows: ${counts.join(', ') || 'nothing to import'}.`];
  for (const [cause, { rowCount, examples }] of report.skippedRowsByCause) {
    lines.push(`Skipped ${rowCount}: ${cause}`);
    for (const { location, detail } of examples) {
      lines.push(detail ? `  ${location}: ${detail}` : `  ${location}`);
    }
    if (rowCount > examples.length) lines.push(`  and ${rowCount - examples.length} more`);
  }
  return lines.join('\n');
}
