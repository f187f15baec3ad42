import type { PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useFolder } from '../../hooks/useFolders';
import { InviteSheet } from './InviteSheet';

export function InviteButton({ plan }: { plan: Pick<PlanSummary, 'id' | 'title' | 'folderId'> }) {
  const { t } = useTranslation('sync');
  const folder = useFolder(plan.folderId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="person-add-outline"
        label={t('invite.action')}
        variant="frosted"
        isDisabled={plan.folderId !== null && !folder}
        onPress={() => setIsOpen(true)}
      />
      <InviteSheet
        target={folder ? { folder } : { plan }}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
