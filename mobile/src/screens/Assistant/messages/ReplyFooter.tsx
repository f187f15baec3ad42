import type { Reply } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { ReportSheet } from '../../../components/ReportSheet';
import { colors, spacing } from '../../../config/theme';
import { useChatContext } from '../ChatContext';
import { LocationRequest } from './LocationRequest';

interface ReplyFooterProps {
  reply: Reply;
  requestText: string;
  /** Follow-ups apply to the latest reply, so earlier replies show none. */
  hasFollowUps: boolean;
}

export function ReplyFooter({ reply, requestText, hasFollowUps }: ReplyFooterProps) {
  const { t } = useTranslation('assistant');
  const { canSend, sendText } = useChatContext();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const hasPlaces = reply.itinerary !== null || reply.mentionedPlaces.length > 0;
  const aiDisclaimer = hasPlaces ? t('reply.aiPlacesDisclaimer') : t('reply.aiDisclaimer');

  return (
    <View style={hasFollowUps && styles.followUps}>
      {hasFollowUps && reply.kind === 'locationRequest' && <LocationRequest text={requestText} />}
      {hasFollowUps && (
        <ChipRow isWrapping>
          {reply.chips.map(({ label, text }) => (
            <Chip
              key={text}
              label={label}
              variant="suggestion"
              isDisabled={!canSend}
              onPress={() => sendText(text)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.disclaimerRow}>
        <AppText variant="caption" color={colors.textMuted} style={styles.disclaimer}>
          {reply.isAiGenerated ? aiDisclaimer : t('reply.interestsDisclaimer')}
        </AppText>
        <IconButton
          icon="flag-outline"
          label={t('reply.report')}
          variant="ghost"
          iconColor={colors.textMuted}
          onPress={() => setIsReportOpen(true)}
        />
      </View>
      <ReportSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        target={{ targetType: 'message', targetId: reply.id }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  followUps: { paddingTop: spacing.sm },
  disclaimerRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  disclaimer: { flex: 1, paddingLeft: 2 },
});
