import type { VisitResult } from '@wayfinch/common';
import type { i18n as I18n } from 'i18next';
import type { GuideNotification } from '../adapters/guideNotifier';
import type { GuideCard } from '../services/proximity/guideCard';
import type { ToastOptions } from './toast.store';

export function createGuideNotification(i18n: I18n, card: GuideCard): GuideNotification {
  const xp = card.firstVisitXp + card.newCountryXp;
  const text = card.summary ?? i18n.t('trip:notification.openPlace');
  return {
    placeId: card.place.id,
    title: i18n.t('trip:guide.title', { name: card.place.name }),
    body: xp > 0 ? `${i18n.t('trip:xp', { xp })} · ${text}` : text,
    channelName: i18n.t('trip:settings.title'),
  };
}

/** `result` is null for a visit that the API refused. */
export function createVisitToast(
  i18n: I18n,
  name: string,
  result: VisitResult | null,
): ToastOptions {
  if (!result) return { tone: 'error', message: i18n.t('trip:visit.refused', { name }) };
  const xp = result.xpAwarded;
  return {
    tone: 'success',
    message: i18n.t('trip:visit.saved', { name }),
    detail: xp > 0 ? i18n.t('trip:xp', { xp }) : undefined,
  };
}
