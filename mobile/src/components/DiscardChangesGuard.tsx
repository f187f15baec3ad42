import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button, the back gesture or Android's back leaves an edited form. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [interceptedAction, setInterceptedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setInterceptedAction(data.action));
  if (!interceptedAction) return null;

  return (
    <ConfirmSheet
      isOpen
      onClose={() => setInterceptedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => {
        setInterceptedAction(null);
        navigation.dispatch(interceptedAction);
      }}
    />
  );
}
