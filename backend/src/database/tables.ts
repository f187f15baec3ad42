import type { AssistantTables } from './tables/assistant.tables.ts';
import type { CommunityTables } from './tables/community.tables.ts';
import type { ImportTables } from './tables/import.tables.ts';
import type { ModerationTables } from './tables/moderation.tables.ts';
import type { PassportTables } from './tables/passport.tables.ts';
import type { PlaceTables } from './tables/place.tables.ts';
import type { PlanTables } from './tables/plan.tables.ts';
import type { SponsorshipTables } from './tables/sponsorship.tables.ts';
import type { UserTables } from './tables/user.tables.ts';

export interface Tables
  extends
    AssistantTables,
    CommunityTables,
    ImportTables,
    ModerationTables,
    PassportTables,
    PlaceTables,
    PlanTables,
    SponsorshipTables,
    UserTables {}
