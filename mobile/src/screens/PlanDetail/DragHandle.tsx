import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/Icon';
import { colors, sizes } from '../../config/theme';
import { playLightHaptic } from '../../utils/haptics';

interface DragHandleProps {
  stopName: string;
  /** For screen readers, which cannot drag. */
  onMove: (indexOffset: -1 | 1) => void;
}

export function DragHandle({ stopName, onMove }: DragHandleProps) {
  const { t } = useTranslation('plans');
  const startDrag = useReorderableDrag();

  function handleTouchStart() {
    playLightHaptic();
    startDrag();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <View
      testID="drag-handle"
      accessible
      role="button"
      aria-label={t('stop.reorder', { name: stopName })}
      accessibilityActions={[
        { name: 'moveUp', label: t('stop.moveUp') },
        { name: 'moveDown', label: t('stop.moveDown') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouchStart}
      style={styles.handle}
    >
      <Icon name="reorder-two" size={24} color={colors.controlOutline} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
