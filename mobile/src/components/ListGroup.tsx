import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, footnote, style, children }: ListGroupProps) {
  const rows = Children.toArray(children);

  return (
    <View style={[styles.group, style]}>
      {title ? (
        <AppText role="heading" variant="overline" color={colors.textMuted} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card isPadded={false} style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" color={colors.textMuted} style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, textTransform: 'uppercase', letterSpacing: 0.6 },
  card: { paddingHorizontal: 14 },
  footnote: { paddingHorizontal: spacing.xs },
});
