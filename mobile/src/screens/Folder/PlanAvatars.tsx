import type { FolderMember, PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../components/AvatarStack';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFolder } from '../../hooks/useFolders';
import { usePlanStore } from '../../hooks/usePlanStore';
import { useFolderTexts } from './useFolderTexts';

interface PlanAvatarsProps {
  plan: Pick<PlanSummary, 'id' | 'folderId'>;
  /** The color behind the avatars. */
  backgroundColor?: string;
}

/** The members of a shared plan. Those who have it open come before the others, with a ring. */
export function PlanAvatars({ plan, backgroundColor }: PlanAvatarsProps) {
  const { t } = useTranslation('sync');
  const { formatUserName } = useFolderTexts();
  const user = useCurrentUser();
  const folder = useFolder(plan.folderId);
  const presence = usePlanStore((state) => folder && state.presence[folder.id]) ?? [];
  const otherMembers = folder?.members.filter((member) => member.id !== user.id) ?? [];
  if (otherMembers.length === 0) return null;

  const viewers = otherMembers.filter((member) =>
    presence.some(({ userId, planId }) => userId === member.id && planId === plan.id),
  );
  const formatNames = (members: FolderMember[]) => members.map(formatUserName).join(', ');

  return (
    <AvatarStack
      users={[user, ...new Set([...viewers, ...otherMembers])]}
      onlineUserIds={viewers.map((viewer) => viewer.id)}
      backgroundColor={backgroundColor}
      label={
        viewers.length > 0
          ? t('presence.viewers', { names: formatNames(viewers) })
          : t('presence.members', { names: formatNames(otherMembers) })
      }
    />
  );
}
