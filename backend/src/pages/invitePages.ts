import type { InvitePreview, Language } from '@wayfinch/common';
import { getTranslator } from '../locales/getTranslator.ts';
import { createMessagePage } from './messagePage.ts';
import { loadTemplate, type PageContent } from './sendPage.ts';

const renderInvite = loadTemplate<Record<string, string>>('invite');

export function createInvitePage(
  language: Language,
  invite: InvitePreview & { inviteCode: string },
): PageContent {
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
  return { language, title: invite.name, description: intro, body };
}

export function createExpiredInvitePage(language: Language): PageContent {
  const translate = getTranslator(language);
  const title = translate('folders.expiredInvite.title');
  return createMessagePage(language, title, translate('folders.expiredInvite.message'));
}
