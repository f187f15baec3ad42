import type { DestinationDetail } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../config/theme';

const TOPICS = [
  { name: 'seasons', icon: 'partly-sunny', iconColor: colors.warning },
  { name: 'gettingAround', icon: 'subway', iconColor: colors.accent },
  { name: 'airport', icon: 'airplane', iconColor: colors.link },
  { name: 'money', icon: 'card', iconColor: colors.success },
  { name: 'tipping', icon: 'cash', iconColor: colors.warning },
  { name: 'safety', icon: 'shield-checkmark', iconColor: colors.accent },
  { name: 'dishes', icon: 'restaurant', iconColor: colors.pink },
] as const;

export function PracticalFacts({ facts }: Pick<DestinationDetail, 'facts'>) {
  const { t } = useTranslation('place', { keyPrefix: 'destination' });

  return (
    <View>
      <SectionHeader title={t('goodToKnow')} />
      <ListGroup>
        {TOPICS.map((topic) => (
          <ExpandableFact key={topic.name} topic={topic} text={facts[topic.name]} />
        ))}
      </ListGroup>
    </View>
  );
}

function ExpandableFact({ topic, text }: { topic: (typeof TOPICS)[number]; text: string }) {
  const { t } = useTranslation('place', { keyPrefix: 'destination.facts' });
  const [isExpanded, setIsExpanded] = useState(topic === TOPICS[0]);

  return (
    <>
      <ListRow
        title={t(topic.name)}
        icon={topic.icon}
        iconColor={topic.iconColor}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.textMuted}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.md },
});
