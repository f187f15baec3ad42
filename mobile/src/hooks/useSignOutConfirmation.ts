import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePlanStore } from './usePlanStore';
import { useShowErrorToast } from './useShowErrorToast';

/** `requestSignOut` asks first when edits are unsynced. Pass `confirmSheetProps` to ConfirmSheet. */
export function useSignOutConfirmation() {
  const { t } = useTranslation('sync');
  const { sessionStore, proximityStore } = useRuntime();
  const showErrorToast = useShowErrorToast();
  const editCount = usePlanStore((state) => state.unsyncedCount + state.rejections.length);
  const count = editCount + useStore(proximityStore, (state) => state.unsentVisitCount);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && count === 0) setIsOpen(false);

  const signOut = () => void sessionStore.getState().signOut().catch(showErrorToast);

  return {
    requestSignOut: count > 0 ? () => setIsOpen(true) : signOut,
    confirmSheetProps: {
      isOpen,
      isDestructive: true,
      title: t('signOut.title'),
      message: t('signOut.message', { count }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      onConfirm: signOut,
      onClose: () => setIsOpen(false),
    },
  };
}
