import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GradientView } from '../../../components/GradientView';
import { radii, spacing } from '../../../config/theme';

export function UserBubble({ text }: { text: string }) {
  return (
    <GradientView style={styles.bubble}>
      <AppText variant="bodyStrong" selectable>
        {text}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    marginVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
  },
});
