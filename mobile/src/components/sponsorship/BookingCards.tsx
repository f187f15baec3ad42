import type { AccommodationType, BookingLink } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../../config/illustrations';
import { colors, gradients, spacing, type Gradient } from '../../config/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Cover } from '../Cover';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { useSponsoredLink } from './useSponsoredLink';

const COVERS: Record<AccommodationType, { gradient: Gradient; illustrations: IllustrationName[] }> =
  {
    hotel: { gradient: gradients.monument, illustrations: ['hotel'] },
    apartment: { gradient: gradients.sky, illustrations: ['house'] },
    hostel: { gradient: gradients.nature, illustrations: ['neighborhood'] },
  };

function BookingCard({ link }: { link: BookingLink }) {
  const { t } = useTranslation('sponsorship');
  const openLink = useSponsoredLink('partner', link.partnerId, link.url);

  return (
    <Card role="link" variant="light" isPadded={false} onPress={openLink} style={styles.card}>
      <Cover {...COVERS[link.accommodationType]} height={96}>
        <Tag label={t('sponsored')} tone="scrim" style={styles.tag} />
      </Cover>
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={colors.cardText} numberOfLines={2}>
          {t(`booking.title.${link.accommodationType}`, { area: link.areaName })}
        </AppText>
        <AppText variant="caption" color={colors.cardTextMuted} style={styles.subtitle}>
          {link.nearbyStopCount > 0
            ? t('booking.nearbyStops', { count: link.nearbyStopCount, partner: link.partnerName })
            : link.partnerName}
        </AppText>
        <View style={styles.action}>
          <AppText variant="captionStrong" color={colors.cardLink}>
            {t('booking.seeAvailability')}
          </AppText>
          <Icon name="open-outline" size={15} color={colors.cardLink} />
        </View>
      </View>
    </Card>
  );
}

/** The parent is padded by `spacing.gutter`; the cards scroll to the edges of the screen. */
export function BookingCards({ links }: { links: BookingLink[] }) {
  const { t } = useTranslation('sponsorship');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('booking.heading')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {links.map((link) => (
          <BookingCard key={`${link.partnerId}:${link.areaName}`} link={link} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  scrollView: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: { width: 236 },
  tag: { position: 'absolute', top: 10, left: 10 },
  texts: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  subtitle: { flexGrow: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
