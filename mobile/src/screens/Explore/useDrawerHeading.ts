import type { ViewportPlaces } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';

interface DrawerHeading {
  title: string;
  detail?: string;
}

export function useDrawerHeading(
  isWorldView: boolean,
  isUserInView: boolean,
  result: ViewportPlaces | undefined,
): DrawerHeading {
  const { t } = useTranslation('explore', { keyPrefix: 'drawer' });
  if (isWorldView) return { title: t('featured') };

  const title = result?.area
    ? t(isUserInView ? 'nearbyIn' : 'placesIn', { name: result.area.name })
    : t('thisArea');
  if (!result?.items.length) return { title };

  const count = result.items.length;
  return {
    title,
    detail: result.isTruncated
      ? t('topPlaceCount', { placeCount: count })
      : t('placeCount', { count }),
  };
}
