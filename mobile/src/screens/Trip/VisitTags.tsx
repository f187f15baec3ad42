import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../../components/Flag';
import { Tag } from '../../components/Tag';
import { spacing } from '../../config/theme';
import type { GuideCard } from '../../services/proximity/guideCard';

const statusTags = {
  sending: { tone: 'cardNeutral', icon: 'hourglass-outline' },
  delayed: { tone: 'cardPrimary', icon: 'cloud-offline-outline' },
  refused: { tone: 'cardWarning', icon: 'alert-circle' },
  repeat: { tone: 'cardSuccess', icon: 'checkmark-circle' },
} as const;

/** The XP of a visit, or the reason why there is none. */
export function VisitTags({ card }: { card: GuideCard }) {
  const { t } = useTranslation('trip');
  const { visitStatus, firstVisitXp, newCountryXp, place } = card;
  if (visitStatus === 'none') return null;

  if (firstVisitXp === 0) {
    const status = visitStatus === 'accepted' ? 'repeat' : visitStatus;
    return <Tag size="large" label={t(`guide.${status}`)} {...statusTags[status]} />;
  }

  return (
    <View style={styles.tags}>
      <Tag size="large" tone="xp" label={t('xp', { xp: firstVisitXp })} />
      {newCountryXp > 0 && (
        <Tag
          size="large"
          tone="cardXp"
          label={t('guide.newCountryXp', { xp: newCountryXp })}
          leading={place.countryCode ? <Flag countryCode={place.countryCode} size={16} /> : null}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
