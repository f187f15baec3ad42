import { SIGN_IN_CODE_LENGTH } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { colors, radii, spacing } from '../../config/theme';
import { parseCodeInput } from './parseCodeInput';

interface CodeInputProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that paste and autofill work as in any text field. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  const { t } = useTranslation('onboarding');

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              error !== null && styles.invalidBox,
            ]}
          >
            <AppText variant="titleSmall">{code[index]}</AppText>
          </View>
        ))}
        <AppTextInput
          aria-label={t('code.label')}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 14 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  activeBox: { borderColor: colors.link },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
