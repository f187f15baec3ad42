import type { SharedRoute } from '@wayfinch/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../config/theme';
import { RouteItinerary } from '../post/RouteItinerary';

/** Memoized, because typing in the form would redraw the map and every stop. */
export const RoutePreview = memo(function RoutePreview({ route }: { route: SharedRoute }) {
  const { t } = useTranslation('community', { keyPrefix: 'composer.preview' });
  const { overview, stops, privateStopCount } = route;

  return (
    <View style={styles.preview}>
      <SectionHeader title={t('title')} subtitle={t('subtitle')} />
      <NoticeBanner
        tone="success"
        icon="lock-closed"
        title={privateStopCount > 0 ? t('omittedStops', { count: privateStopCount }) : undefined}
        message={t('private')}
      />
      <RouteItinerary overview={overview} stops={stops} />
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
});
