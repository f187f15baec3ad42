import type { Author } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { ContentMenu } from '../../components/ContentMenu';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOnlineActions } from '../../hooks/useOnlineActions';

interface AuthoredContentMenuProps {
  targetType: 'post' | 'comment';
  content: { id: string; author: Author };
  onDelete: () => Promise<void>;
  onBlocked?: () => void;
}

/** Offers Delete to the author of a post or a comment, and Report and Block to everyone else. */
export function AuthoredContentMenu({
  targetType,
  content,
  onDelete,
  onBlocked,
}: AuthoredContentMenuProps) {
  const { t } = useTranslation('community');
  const isAuthor = useCurrentUser().id === content.author.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLabel = t(`delete.${targetType}.action`);
  const authorActions = useOnlineActions([
    {
      label: deleteLabel,
      icon: 'trash',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ]);

  return (
    <>
      <ContentMenu
        target={{ targetType, targetId: content.id }}
        author={content.author}
        actions={isAuthor ? authorActions : []}
        onBlocked={onBlocked}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={t(`delete.${targetType}.title`)}
          message={t(`delete.${targetType}.message`)}
          confirmLabel={deleteLabel}
          sendRequest={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
