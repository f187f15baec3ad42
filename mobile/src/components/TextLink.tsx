import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface TextLinkProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  onPress: () => void;
  color?: string;
  trailingIcon?: IconName;
}

export function TextLink({
  label,
  color = colors.link,
  trailingIcon,
  style,
  ...pressableProps
}: TextLinkProps) {
  return (
    <ScalePressable aria-label={label} style={[styles.link, style]} {...pressableProps}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
