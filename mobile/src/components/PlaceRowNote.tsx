import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PlaceRowNoteProps {
  text: string;
  tone?: keyof typeof noteTones;
  icon?: IconName;
}

const noteTones = {
  tip: { color: colors.cardWarning, backgroundColor: colors.cardWarningTint, defaultIcon: 'bulb' },
  warning: {
    color: colors.cardError,
    backgroundColor: colors.cardErrorTint,
    defaultIcon: 'alert-circle',
  },
  info: {
    color: colors.cardLink,
    backgroundColor: colors.cardLinkTint,
    defaultIcon: 'information-circle',
  },
} as const;

/** A tinted strip for the `footer` of a `PlaceRow`. */
export function PlaceRowNote({ text, tone = 'tip', icon }: PlaceRowNoteProps) {
  const { color, backgroundColor, defaultIcon } = noteTones[tone];

  return (
    <View style={[styles.note, { backgroundColor }]}>
      <Icon name={icon ?? defaultIcon} size={15} color={color} />
      <AppText variant="footnote" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: 10,
    marginTop: -2,
    marginBottom: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: spacing.md,
  },
  text: { flex: 1 },
});
