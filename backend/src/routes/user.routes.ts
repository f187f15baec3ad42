import { parseRequest, pushRegistrationSchema, userChangesSchema } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getSession, getUserId } from '../middleware/authentication.ts';
import { updateProfile } from '../services/account/profile.service.ts';
import { endSession } from '../services/account/session.service.ts';
import { getCurrentUser } from '../services/account/user.service.ts';
import { registerPushToken } from '../services/folders/push.service.ts';

export function addUserRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me', async (request, response) => {
    response.json(await getCurrentUser(dependencies, getUserId(request)));
  });

  router.patch('/me', async (request, response) => {
    const changes = parseRequest(userChangesSchema, request.body);
    response.json(await updateProfile(dependencies, getUserId(request), changes));
  });

  router.put('/me/push-token', async (request, response) => {
    const { token } = parseRequest(pushRegistrationSchema, request.body);
    await registerPushToken(dependencies, getSession(request).id, token);
    response.sendStatus(204);
  });

  router.delete('/me/session', async (request, response) => {
    await endSession(dependencies, getSession(request).id);
    response.sendStatus(204);
  });
}
