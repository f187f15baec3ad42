import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../config/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common');

  return (
    <View style={styles.fallback}>
      <EmptyState illustration="rainCloud" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** React reports the caught error itself; Retry remounts the children. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, backgroundColor: colors.background },
});
