import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Mascot } from '../../components/Mascot';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface FormStepProps {
  title: string;
  message: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function FormStep({ title, message, onBack, children }: FormStepProps) {
  // On a short screen the mascot would push the field under the keyboard.
  const isMascotVisible = !useIsShortScreen();

  return (
    <Screen isScrollable header={<ScreenHeader onBack={onBack} />} contentStyle={styles.content}>
      {isMascotVisible && (
        <View style={styles.mascot}>
          <Mascot size={72} />
        </View>
      )}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  mascot: { marginTop: spacing.xl, marginBottom: 10 },
  form: { gap: spacing.xxl, marginTop: spacing.xl },
});
