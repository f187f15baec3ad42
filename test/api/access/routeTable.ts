import { ACCOUNT_ROWS, PUBLIC_ROWS } from './routeRows/accountRows.ts';
import { ASSISTANT_ROWS } from './routeRows/assistantRows.ts';
import { COMMUNITY_ROWS } from './routeRows/communityRows.ts';
import { IMPORT_ROWS } from './routeRows/importRows.ts';
import { MODERATION_ROWS } from './routeRows/moderationRows.ts';
import { PASSPORT_ROWS } from './routeRows/passportRows.ts';
import { PLACE_ROWS } from './routeRows/placeRows.ts';
import { FOLDER_ROWS, PLAN_ROWS } from './routeRows/planRows.ts';
import { SPONSORSHIP_ROWS } from './routeRows/sponsorshipRows.ts';

/** One row per route. A new route needs a row in one of these lists. */
export const ROUTE_ROWS = [
  ...PUBLIC_ROWS,
  ...ACCOUNT_ROWS,
  ...PLAN_ROWS,
  ...FOLDER_ROWS,
  ...PLACE_ROWS,
  ...ASSISTANT_ROWS,
  ...IMPORT_ROWS,
  ...COMMUNITY_ROWS,
  ...PASSPORT_ROWS,
  ...SPONSORSHIP_ROWS,
  ...MODERATION_ROWS,
];
