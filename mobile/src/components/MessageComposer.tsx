import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { AppTextInput, type FocusableInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

interface MessageComposerProps {
  label: string;
  sendLabel: string;
  placeholder: string;
  value: string;
  /** Longer text is kept, and cannot be sent. */
  maxLength: number;
  canSend: boolean;
  isSending?: boolean;
  /** Draws the button as the main action also while the field is empty. */
  isMainAction?: boolean;
  onChangeText: (text: string) => void;
  /** `text` is trimmed, not empty and within `maxLength`. */
  onSend: (text: string) => void;
}

const CONTROL_HEIGHT = 48;
const MAX_LINE_COUNT = 5;
const MIN_COUNTER_FRACTION = 0.8;

/** A text field that grows with its content, beside a send button. */
export function MessageComposer({
  label,
  sendLabel,
  placeholder,
  value,
  maxLength,
  canSend,
  isSending,
  isMainAction = false,
  onChangeText,
  onSend,
}: MessageComposerProps) {
  const [input, setInput] = useState<FocusableInput>();
  const text = value.trim();
  const isTooLong = text.length > maxLength;
  const isValid = text !== '' && !isTooLong;

  return (
    <>
      <LengthNotice length={text.length} maxLength={maxLength} />
      <View style={styles.row}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <SizingText text={value} placeholder={placeholder} />
          <AppTextInput
            ref={setInput}
            aria-label={label}
            placeholder={placeholder}
            placeholderTextColor="transparent"
            value={value}
            onChangeText={onChangeText}
            multiline
            textAlignVertical="top"
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={sendLabel}
          size={CONTROL_HEIGHT}
          variant={isMainAction || isValid ? 'primary' : 'secondary'}
          isDisabled={!canSend || isTooLong}
          isLoading={isSending}
          onPress={() => (isValid ? onSend(text) : input?.focus())}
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

function LengthNotice({ length, maxLength }: { length: number; maxLength: number }) {
  const { t } = useTranslation('assistant');
  const { formatNumber } = useFormatters();
  const limit = formatNumber(maxLength);
  if (length < maxLength * MIN_COUNTER_FRACTION) return null;
  if (length > maxLength) {
    return <FieldError message={t('composer.tooLong', { count: length - maxLength, limit })} />;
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
