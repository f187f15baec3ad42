import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput, type FocusableInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useChatContext } from './ChatContext';
import { useLocalChat, useUpdateLocalChat } from './useLocalChat';

interface ComposerProps {
  /** False once there is an itinerary or a plan to change. */
  isNewTrip: boolean;
}

const CONTROL_HEIGHT = 48;
const MAX_LINE_COUNT = 5;
const MIN_COUNTER_LENGTH = MAX_MESSAGE_LENGTH * 0.8;

export function Composer({ isNewTrip }: ComposerProps) {
  const { t } = useTranslation('assistant');
  const { threadId, canSend, sendText } = useChatContext();
  const draftText = useLocalChat(threadId, (chat) => chat.draftText);
  const updateChat = useUpdateLocalChat(threadId);
  const [input, setInput] = useState<FocusableInput>();
  const validText = messageTextSchema.safeParse(draftText).data;
  const { length } = draftText.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const placeholder = isNewTrip ? t('composer.firstPlaceholder') : t('composer.nextPlaceholder');

  return (
    <>
      <LengthNotice length={length} />
      <View style={styles.row}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <SizingText text={draftText} placeholder={placeholder} />
          <AppTextInput
            ref={setInput}
            aria-label={t('composer.label')}
            placeholder={placeholder}
            placeholderTextColor="transparent"
            value={draftText}
            onChangeText={(text) => updateChat(() => ({ draftText: text }))}
            multiline
            textAlignVertical="top"
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          size={CONTROL_HEIGHT}
          variant={isNewTrip || validText ? 'primary' : 'secondary'}
          isDisabled={!canSend || isTooLong}
          onPress={() => (validText ? sendText(validText) : input?.focus())}
        />
      </View>
    </>
  );
}

/**
 * Lies behind the input and gives the field its height. It also draws the placeholder, because a
 * multiline input wraps its own instead of truncating it.
 */
function SizingText({ text, placeholder }: { text: string; placeholder: string }) {
  return (
    <AppText
      aria-hidden
      color={colors.textMuted}
      numberOfLines={text ? MAX_LINE_COUNT : 1}
      style={[styles.text, styles.sizingText, text !== '' && styles.invisible]}
    >
      {text ? `${text} ` : placeholder}
    </AppText>
  );
}

function LengthNotice({ length }: { length: number }) {
  const { t } = useTranslation('assistant');
  const { formatNumber } = useFormatters();
  const limit = formatNumber(MAX_MESSAGE_LENGTH);
  if (length < MIN_COUNTER_LENGTH) return null;
  if (length > MAX_MESSAGE_LENGTH) {
    return (
      <FieldError message={t('composer.tooLong', { count: length - MAX_MESSAGE_LENGTH, limit })} />
    );
  }

  return (
    <AppText variant="footnote" color={colors.textMuted} align="right">
      {t('composer.characterCount', { length: formatNumber(length), limit })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  invalidField: { borderColor: colors.error },
  text: { fontSize: 15, lineHeight: 22, paddingLeft: 18, paddingRight: spacing.sm },
  sizingText: { marginVertical: spacing.md },
  invisible: { opacity: 0 },
  input: { paddingTop: spacing.md, paddingBottom: spacing.md },
});
