export interface SponsorshipTables {}
