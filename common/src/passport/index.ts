export * from './badges.ts';
export * from './leaderboard.schema.ts';
export * from './leaderboardWeek.ts';
export * from './passport.schema.ts';
export * from './visitAward.ts';
