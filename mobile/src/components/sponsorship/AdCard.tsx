import type { Ad } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Illustration } from '../Illustration';
import { ScalePressable } from '../ScalePressable';
import { AdMenu } from './AdMenu';
import { useSponsoredLink } from './useSponsoredLink';

export function AdCard({ ad }: { ad: Ad }) {
  const { t } = useTranslation('sponsorship');
  const openLink = useSponsoredLink('ad', ad.id, ad.url);

  return (
    <Card isPadded={false} style={styles.card}>
      <ScalePressable role="link" onPress={openLink} style={styles.link}>
        <Illustration name={ad.illustration ?? 'ticket'} size={42} />
        <View style={styles.texts}>
          <AppText variant="tag" color={colors.textMuted} numberOfLines={1}>
            {t('ad.label', { advertiser: ad.advertiserName })}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {ad.title}
          </AppText>
        </View>
      </ScalePressable>
      <AdMenu ad={ad} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});
