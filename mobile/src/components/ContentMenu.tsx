import type { PublicUser } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useFormatters } from '../hooks/useFormatters';
import { useShowToast } from '../hooks/useShowToast';
import { useRuntime } from '../runtime/RuntimeContext';
import { blockUser } from '../services/block.api';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { ButtonVariant } from './buttonVariants';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { IconButton } from './IconButton';
import { ReportSheet } from './ReportSheet';

interface ContentMenuProps {
  /** The `targetId` of a profile is the user id. */
  target: { targetType: 'post' | 'comment' | 'profile'; targetId: string };
  author: PublicUser;
  /** Listed first. The current user's own content has only these. */
  actions?: SheetAction[];
  variant?: ButtonVariant;
  /** For leaving a screen that the block makes unavailable. */
  onBlocked?: () => void;
}

/** The "more" button of a post, comment or profile, with Report and Block. */
export function ContentMenu({
  target,
  author,
  actions = [],
  variant = 'ghost',
  onBlocked,
}: ContentMenuProps) {
  const { t } = useTranslation('moderation');
  const { apiClient, queryClient } = useRuntime();
  const showToast = useShowToast();
  const isOwnContent = useCurrentUser().id === author.id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const name = useFormatters().formatUserName(author);
  const closeSheet = () => setOpenSheet(null);

  async function blockAuthor(): Promise<void> {
    await blockUser(apiClient, author.id);
    showToast({ message: t('block.done', { name }), tone: 'success' });
    onBlocked?.();
    void queryClient.invalidateQueries();
  }

  if (isOwnContent && actions.length === 0) return null;

  const moderationActions: SheetAction[] = [
    {
      label: t(`report.title.${target.targetType}`),
      icon: 'flag',
      isDestructive: true,
      onPress: () => setOpenSheet('report'),
    },
    {
      label: t('block.action', { name }),
      icon: 'ban',
      isDestructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t(`menuLabel.${target.targetType}`, { name })}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t(`itemTitle.${target.targetType}`, { name })}
        actions={isOwnContent ? actions : [...actions, ...moderationActions]}
      />
      <ReportSheet isOpen={openSheet === 'report'} onClose={closeSheet} target={target} />
      {openSheet === 'block' && (
        <ConfirmRequestSheet
          title={t('block.title', { name })}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          sendRequest={blockAuthor}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
