import type { ModerationCase } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextLink } from '../../components/TextLink';
import { colors, radii, spacing } from '../../config/theme';
import { ReportedPhoto } from './ReportedPhoto';

const MAX_UNCOLLAPSED_TEXT_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

export function ReportedContentView({ moderationCase }: { moderationCase: ModerationCase }) {
  const { id, target, content } = moderationCase;
  const { t } = useTranslation('moderation');
  const [isExpanded, setIsExpanded] = useState(false);
  const text = content.paragraphs.join('\n\n');
  const isLong = text.length > MAX_UNCOLLAPSED_TEXT_LENGTH;

  return (
    <Card variant="light" style={styles.card}>
      {content.context ? (
        <AppText variant="caption" color={colors.cardTextMuted} numberOfLines={2}>
          {target.targetType === 'comment'
            ? t('review.cases.commentContext', { postText: content.context })
            : content.context}
        </AppText>
      ) : null}
      <AppText
        color={colors.cardText}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <TextLink
          label={isExpanded ? t('review.cases.showLess') : t('review.cases.showAll')}
          aria-expanded={isExpanded}
          color={colors.cardLink}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      {content.imageIds.length > 0 && (
        <View style={styles.photos}>
          {content.imageIds.map((imageId, index) => (
            <ReportedPhoto
              key={imageId}
              caseId={id}
              imageId={imageId}
              label={t('review.cases.photo', { number: index + 1 })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderRadius: radii.tile },
  toggle: { alignSelf: 'flex-start', marginBottom: -spacing.md },
  photos: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
});
