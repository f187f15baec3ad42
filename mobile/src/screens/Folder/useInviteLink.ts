import { useMutation } from '@tanstack/react-query';
import type { Folder, PlanSummary } from '@wayfinch/common';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFolderActions } from './useFolderActions';

/** A plan in no folder gets one when its link is first shared or copied. */
export type InviteTarget =
  | { folder: Folder; plan?: undefined }
  | { folder?: undefined; plan: Pick<PlanSummary, 'id' | 'title'> };

export function useInviteLink({ folder, plan }: InviteTarget) {
  const { t } = useTranslation('sync');
  const { createFolder } = useFolderActions();
  const { shareText } = useExternalApps();
  const editPlan = useEditPlan();
  const [newFolderId] = useState(() => createUuid());

  async function getOrCreateFolder(): Promise<Folder> {
    if (folder) return folder;
    const newFolder = await createFolder({ id: newFolderId, name: plan.title });
    editPlan(plan.id, { type: 'updatePlan', changes: { folderId: newFolder.id } });
    return newFolder;
  }

  async function shareLink(): Promise<void> {
    const { name, inviteUrl: url } = await getOrCreateFolder();
    shareText({ title: name, message: t('invite.shareText', { name, url }) });
  }

  async function copyLink(): Promise<void> {
    await setStringAsync((await getOrCreateFolder()).inviteUrl);
  }

  return {
    sharing: useMutation({ mutationFn: shareLink }),
    copying: useMutation({ mutationFn: copyLink }),
  };
}
