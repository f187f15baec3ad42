import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { AppText } from '@wayfinch/mobile/src/components/AppText';
import { Mascot } from '@wayfinch/mobile/src/components/Mascot';
import { colors, spacing } from '@wayfinch/mobile/src/config/theme';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SampleLinksSection } from './SampleLinksSection';
import { PermissionsSection, SimulatedWalkSection } from './LocationSections';
import { LatestCodeSection, TestLoginsSection } from './SignInSections';

// Separate from the app's client, which is cleared at each sign-in.
const queryClient = new QueryClient();

export function SidePanel({ maxHeight }: { maxHeight: number }) {
  return (
    <QueryClientProvider client={queryClient}>
      <ScrollView
        role="complementary"
        style={[styles.panel, { maxHeight }]}
        contentContainerStyle={styles.sections}
      >
        <View style={styles.header}>
          <Mascot size={44} />
          <View style={styles.titles}>
            <AppText variant="heading">Wayfinch preview</AppText>
            <AppText variant="caption" color={colors.textMuted}>
              The phone app, with a schematic map and a simulated location.
            </AppText>
          </View>
        </View>
        <TestLoginsSection />
        <LatestCodeSection />
        <SampleLinksSection />
        <SimulatedWalkSection />
        <PermissionsSection />
      </ScrollView>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 320 },
  sections: { gap: spacing.xxl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
