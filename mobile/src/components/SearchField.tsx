import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the accessible label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('common');

  return (
    <View style={[styles.frame, style]}>
      <Icon name="search" color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          variant="ghost"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.frosted,
  },
  input: { flex: 1, minHeight: 48 },
});
