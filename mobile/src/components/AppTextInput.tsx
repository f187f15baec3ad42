import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fontFamilies } from '../config/theme';
import { MAX_FONT_SCALE } from './AppText';
import { IsInsideSheetContext } from './Sheet';

export type FocusableInput = Pick<TextInput, 'focus'> | null | undefined;

interface AppTextInputProps extends TextInputProps {
  ref?: (input: FocusableInput) => void;
}

/** An unframed themed input. Inside a `Sheet` it lifts the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.link}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
