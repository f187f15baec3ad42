import type { Stamp } from '@wayfinch/common';
import { splitIntoBatches } from '../../utils/splitIntoBatches';

export const STAMP_COLUMN_COUNT = 3;

export type StampListRow =
  | { type: 'country'; key: string; countryCode: string | null; stampCount: number }
  | { type: 'stamps'; key: string; stamps: Stamp[] };

/** Countries keep the order of their first stamp in `stamps`. */
export function buildStampRows(stamps: Stamp[]): StampListRow[] {
  const countryCodes = [...new Set(stamps.map((stamp) => stamp.countryCode))];

  return countryCodes.flatMap((countryCode): StampListRow[] => {
    const countryStamps = stamps.filter((stamp) => stamp.countryCode === countryCode);
    const stampRows = splitIntoBatches(countryStamps, STAMP_COLUMN_COUNT).map(
      (rowStamps, rowIndex): StampListRow => ({
        type: 'stamps',
        key: `${countryCode}:${rowIndex}`,
        stamps: rowStamps,
      }),
    );
    return [
      { type: 'country', key: String(countryCode), countryCode, stampCount: countryStamps.length },
      ...stampRows,
    ];
  });
}
