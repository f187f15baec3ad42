import type { Badge } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { BadgeRow } from './BadgeRow';
import { BADGE_SECTIONS, selectSectionBadges, type BadgeSection } from './badgeSections';
import { usePassport } from './usePassport';

export function BadgesScreen() {
  const { t } = useTranslation('passport');
  const { passport, error, refetch } = usePassport();

  function renderContent() {
    if (!passport) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
    return BADGE_SECTIONS.map((section) => (
      <BadgeList
        key={section}
        section={section}
        badges={selectSectionBadges(passport.badges, section)}
      />
    ));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('badges.title')} />}
      isScrollable
      contentStyle={styles.content}
    >
      {renderContent()}
    </Screen>
  );
}

function BadgeList({ section, badges }: { section: BadgeSection; badges: Badge[] }) {
  const { t } = useTranslation('passport');
  const title = t(`badges.sections.${section}`);

  // Only the section of cities can be empty.
  if (badges.length === 0) {
    return (
      <View>
        <SectionHeader title={title} />
        <Card>
          <AppText color={colors.textSecondary}>{t('badges.noCities')}</AppText>
        </Card>
      </View>
    );
  }

  const earnedCount = badges.filter((badge) => badge.earnedAt).length;
  return (
    <View>
      <SectionHeader
        title={title}
        detail={t('badges.earnedCount', { earnedCount, totalCount: badges.length })}
      />
      <ListGroup>
        {badges.map((badge) => (
          <BadgeRow key={badge.city ?? badge.code} badge={badge} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
