import type { Folder, Plan, PushMessage, Stop } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator, type Translator } from '../../locales/getTranslator.ts';
import { listPushRecipients, replacePushToken } from '../../models/pushToken.model.ts';
import { findUser } from '../../models/user.model.ts';
import { listPresence } from './presence.service.ts';

interface FolderNotification extends Omit<PushMessage, 'body'> {
  folderId: string;
  authorId: string;
  createBody: (translate: Translator, authorName: string) => string;
}

export function registerPushToken({ database }: Dependencies, sessionId: string, token: string) {
  return replacePushToken(database, { sessionId, token });
}

async function sendToAbsentMembers(
  dependencies: Dependencies,
  { folderId, authorId, createBody, ...message }: FolderNotification,
): Promise<void> {
  const { database, pushService } = dependencies;
  if (!pushService) return;

  const [recipients, presence, author] = await Promise.all([
    listPushRecipients(database, folderId),
    listPresence(dependencies, folderId),
    findUser(database, authorId),
  ]);
  const presentUserIds = new Set([authorId, ...presence.map((entry) => entry.userId)]);
  const deliveries = recipients
    .filter((recipient) => !presentUserIds.has(recipient.userId))
    .map(({ tokens, language }) => {
      const translate = getTranslator(language);
      const body = createBody(translate, author?.displayName || translate('folders.unnamedUser'));
      return pushService.send(tokens, { ...message, body });
    });
  await Promise.all(deliveries);
}

/** Runs in the background, so that the provider neither delays nor fails the request. */
function notifyAbsentMembers(dependencies: Dependencies, notification: FolderNotification): void {
  sendToAbsentMembers(dependencies, notification).catch((error: unknown) =>
    dependencies.logger.warn('Push delivery failed', { error }),
  );
}

export function pushMemberJoined(dependencies: Dependencies, userId: string, folder: Folder): void {
  notifyAbsentMembers(dependencies, {
    folderId: folder.id,
    authorId: userId,
    title: folder.name,
    collapseKey: `members:${folder.id}`,
    target: { folderId: folder.id },
    createBody: (translate, name) => translate('folders.push.memberJoined', { name }),
  });
}

export function pushAddedStops(
  dependencies: Dependencies,
  authorId: string,
  plan: Plan,
  addedStops: Stop[],
): void {
  const [firstStop] = addedStops;
  if (!plan.folderId || !firstStop) return;
  const values = { count: addedStops.length, placeName: firstStop.place.name };
  notifyAbsentMembers(dependencies, {
    folderId: plan.folderId,
    authorId,
    title: plan.title,
    collapseKey: `stops:${plan.id}`,
    target: { planId: plan.id },
    createBody: (translate, name) => translate('folders.push.stopsAdded', { ...values, name }),
  });
}
