import { importPhotos } from '../catalog/import/importPhotos.ts';
import { importPlaces } from '../catalog/import/importPlaces.ts';
import { formatImportReport, type ImportReport } from '../catalog/import/importReport.ts';
import type { RegisterAdminCommands } from './adminCommand.ts';
import { OperatorError } from './runProgram.ts';

const PLACE_PROGRESS_ROW_COUNT = 5000;
const PHOTO_PROGRESS_ROW_COUNT = 25;

function createProgressPrinter(intervalRowCount: number): (rowCount: number) => void {
  let printedRowCount = 0;
  return (rowCount) => {
    if (rowCount - printedRowCount < intervalRowCount) return;
    printedRowCount = rowCount;
    console.log(`Processed ${rowCount} rows`);
  };
}

/** Fails the command when the file had no usable row. */
function printReport(report: ImportReport): void {
  const skippedRowCount = report.countByOutcome.get('skipped') ?? 0;
  if (skippedRowCount === report.rowCount) throw new OperatorError(formatImportReport(report));
  console.log(formatImportReport(report));
}

export const registerPlaceCommands: RegisterAdminCommands = (program, runAction) => {
  program
    .command('import-places')
    .description('add or update places from a CSV or OpenStreetMap GeoJSON file')
    .argument('<file>')
    .action((filePath: string) =>
      runAction(async ({ database }) => {
        const onProgress = createProgressPrinter(PLACE_PROGRESS_ROW_COUNT);
        printReport(await importPlaces(database, { filePath, onProgress }));
      }),
    );

  program
    .command('import-photos')
    .description('add photos from a CSV file with the columns place, image and credit')
    .argument('<file>')
    .action((filePath: string) =>
      runAction(async (context) => {
        const onProgress = createProgressPrinter(PHOTO_PROGRESS_ROW_COUNT);
        printReport(await importPhotos(context, { filePath, onProgress }));
      }),
    );
};
