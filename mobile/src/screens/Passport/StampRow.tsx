import type { Stamp } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { STAMP_COLUMN_COUNT } from './buildStampRows';
import { StampCard } from './StampCard';

/** The length is no multiple of STAMP_COLUMN_COUNT, so adjacent rows tilt differently. */
const TILT_ANGLES_DEG = [-1, 2, -1.5, -2, 1.5];

export function StampRow({ stamps, rowIndex }: { stamps: Stamp[]; rowIndex: number }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: STAMP_COLUMN_COUNT }, (_, columnIndex) => {
        const stamp = stamps[columnIndex];
        const cellIndex = rowIndex * STAMP_COLUMN_COUNT + columnIndex;
        const rotate = `${TILT_ANGLES_DEG[cellIndex % TILT_ANGLES_DEG.length]}deg`;
        // Keyed by column, so that the list reuses the views of a recycled row.
        return (
          <View key={columnIndex} style={[styles.cell, { transform: [{ rotate }] }]}>
            {stamp && <StampCard stamp={stamp} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: 2, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
