import type { i18n as I18n } from 'i18next';
import type { SyncNotice } from '../services/planSync/startPlanSync';
import type { PlanState } from './plan.store';
import type { ToastOptions } from './toast.store';

export function createSyncToast(
  i18n: I18n,
  notice: SyncNotice,
  { folders, setRejectionListOpen }: PlanState,
): ToastOptions {
  const t = i18n.getFixedT(null, 'sync');
  switch (notice.type) {
    case 'conflict': {
      const { plan, stop } = notice;
      const members = folders.find(({ id }) => id === plan.folderId)?.members;
      const name = members?.find(({ id }) => id === stop.updatedBy)?.displayName;
      const placeName = stop.place.name;
      return {
        message: name
          ? t('conflict.byMember', { name, placeName })
          : t('conflict.elsewhere', { placeName }),
        detail: t('conflict.detail'),
      };
    }
    case 'rejection':
      return {
        tone: 'error',
        message: t('rejected.toast'),
        detail: i18n.t(notice.rejection.errorCode, { ns: 'errors' }),
        actions: [{ label: t('rejected.review'), onPress: () => setRejectionListOpen(true) }],
      };
    case 'storageFailure':
      return { tone: 'error', message: t('storageFull.title'), detail: t('storageFull.detail') };
  }
}
