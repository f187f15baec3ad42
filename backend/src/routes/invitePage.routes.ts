import { inviteCodeSchema } from '@wayfinch/common';
import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getLanguage } from '../middleware/language.ts';
import { createExpiredInvitePage, createInvitePage } from '../pages/invitePages.ts';
import { sendPage } from '../pages/sendPage.ts';
import { findInvite } from '../services/folders/invite.service.ts';

export function addInvitePageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/invites/:inviteCode', async (request, response) => {
    const language = getLanguage(request);
    const inviteCode = inviteCodeSchema.safeParse(request.params.inviteCode).data;
    const invite = inviteCode && (await findInvite(dependencies, inviteCode));
    response.set('X-Robots-Tag', 'noindex');
    if (invite) sendPage(response, createInvitePage(language, { ...invite, inviteCode }));
    else sendPage(response.status(404), createExpiredInvitePage(language));
  });
}
