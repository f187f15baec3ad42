import { readFile } from 'node:fs/promises';
import { calendarDateSchema, type CalendarDate } from '@wayfinch/common';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { listDestinationOutlines } from '../models/destination.model.ts';
import { sumEventCounts } from '../models/sponsorship.model.ts';
import { replaceSponsoredItems } from '../services/sponsorship/sponsorship.service.ts';
import {
  sponsorshipFileSchema,
  type SponsorshipFile,
} from '../sponsorship/sponsorshipFile.schema.ts';
import type { AdminContext, RegisterAdminCommands } from './adminCommand.ts';
import { OperatorError } from './runProgram.ts';

interface DateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

async function readSponsorshipFile(filePath: string): Promise<SponsorshipFile> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return sponsorshipFileSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`Cannot load ${filePath}:\n${cause}`);
  }
}

async function loadSponsors({ database }: AdminContext, filePath: string): Promise<void> {
  const file = await readSponsorshipFile(filePath);
  const destinationIds = (await listDestinationOutlines(database)).map(({ id }) => id);
  for (const { id, destinationId } of [...file.partners, ...file.ads]) {
    if (destinationId && !destinationIds.includes(destinationId)) {
      throw new OperatorError(
        `destinationId of "${id}" must be one of ${destinationIds.join(', ')}, received "${destinationId}"`,
      );
    }
  }

  await replaceSponsoredItems(database, file);
  console.log(`Loaded ${file.partners.length} partners and ${file.ads.length} ads.`);
}

async function printSponsorReport({ database }: AdminContext, dateRange: DateRange): Promise<void> {
  const totals = await sumEventCounts(database, dateRange);
  if (totals.length === 0) console.log('No impressions or clicks in this period.');
  else console.table(totals);
}

function parseDateOption(value: string): CalendarDate {
  if (!calendarDateSchema.safeParse(value).success)
    throw new InvalidArgumentError('Expected YYYY-MM-DD.');
  return value;
}

export const registerSponsorshipCommands: RegisterAdminCommands = (program, runAction) => {
  program
    .command('load-sponsors <file>')
    .description('replace the booking partners and ads with those of a JSON file')
    .action((filePath: string) => runAction((context) => loadSponsors(context, filePath)));

  program
    .command('report-sponsors')
    .description('print the impressions and clicks of each partner and ad')
    .option('--from <date>', 'first UTC day', parseDateOption)
    .option('--to <date>', 'last UTC day', parseDateOption)
    .action((dateRange: DateRange) =>
      runAction((context) => printSponsorReport(context, dateRange)),
    );
};
