import { inviteCodeSchema, type InvitePreview, type Language } from '@wayfinch/common';
import type { IRouter, Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { getTranslator } from '../locales/getTranslator.ts';
import { getLanguage } from '../middleware/language.ts';
import { loadTemplate, sendPage } from '../pages/sendPage.ts';
import { findInvite } from '../services/folders/invite.service.ts';

const renderInvite = loadTemplate<Record<string, string>>('invite');
const renderMessage = loadTemplate<{ title: string; message: string }>('message');

function sendInvitePage(
  response: Response,
  language: Language,
  invite: InvitePreview & { inviteCode: string },
): void {
  const translate = getTranslator(language);
  const name = invite.owner.displayName || translate('folders.unnamedUser');
  const intro = translate('folders.invite.intro', { name });
  const body = renderInvite({
    intro,
    folderName: invite.name,
    inviteCode: invite.inviteCode,
    planCount: translate('folders.invite.planCount', { count: invite.planCount }),
    memberCount: translate('folders.invite.memberCount', { count: invite.memberCount }),
    openLabel: translate('folders.invite.open'),
    codeHint: translate('folders.invite.codeHint'),
  });
  sendPage(response, { language, title: invite.name, description: intro, body });
}

function sendExpiredPage(response: Response, language: Language): void {
  const translate = getTranslator(language);
  const title = translate('folders.expiredInvite.title');
  const message = translate('folders.expiredInvite.message');
  const body = renderMessage({ title, message });
  sendPage(response.status(404), { language, title, description: message, body });
}

export function addInvitePageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/invites/:inviteCode', async (request, response) => {
    const inviteCode = inviteCodeSchema.safeParse(request.params.inviteCode).data;
    const invite = inviteCode && (await findInvite(dependencies, inviteCode));
    response.set('X-Robots-Tag', 'noindex');
    if (invite) sendInvitePage(response, getLanguage(request), { ...invite, inviteCode });
    else sendExpiredPage(response, getLanguage(request));
  });
}
