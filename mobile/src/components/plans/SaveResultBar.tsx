import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSaveToast } from '../../hooks/useSaveToast';
import type { SaveResult } from '../../hooks/useSaveToPlan';
import { Toast } from '../Toast';

interface SaveResultBarProps {
  result: SaveResult;
  /** Called after Undo and after "View plan". */
  onDismiss: () => void;
}

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Replaces a `SaveBar` after the save. Undo appears where the save button was, so an overlay
 * absorbs touches for DOUBLE_TAP_INTERVAL_MS.
 */
export function SaveResultBar({ result, onDismiss }: SaveResultBarProps) {
  const createSaveToast = useSaveToast();
  const [isTouchBlocked, setIsTouchBlocked] = useState(true);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(result.message);
    const timer = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [result.message]);

  const toast = createSaveToast(result);
  const actions = toast.actions?.map((action) => ({
    ...action,
    onPress: () => {
      action.onPress();
      onDismiss();
    },
  }));

  return (
    <View>
      <Toast {...toast} actions={actions} />
      {isTouchBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
