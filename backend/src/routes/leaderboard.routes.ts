import { parseRequest } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getUserId } from '../middleware/authentication.ts';
import { getLeaderboard } from '../services/passport/leaderboard.service.ts';
import { leaderboardQuerySchema } from '../services/passport/leaderboardQuery.ts';

export function addLeaderboardRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/leaderboard', async (request, response) => {
    const query = parseRequest(leaderboardQuerySchema, request.query);
    response.json(await getLeaderboard(dependencies, getUserId(request), query));
  });
}
