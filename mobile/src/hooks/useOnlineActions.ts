import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/ActionSheet';
import { useIsOnline } from './useIsOnline';

/** Returns `actions`, disabled with the reason while the device is offline. */
export function useOnlineActions(actions: SheetAction[]): SheetAction[] {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  if (isOnline) return actions;
  const subtitle = t('folders.needsConnection');
  return actions.map((action) => ({ ...action, subtitle, isDisabled: true }));
}
