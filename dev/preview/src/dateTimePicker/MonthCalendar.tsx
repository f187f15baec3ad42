import { addCalendarDays, getWeekday, WEEKDAYS } from '@wayfinch/common';
import { AppText } from '@wayfinch/mobile/src/components/AppText';
import type { InlinePickerProps } from '@wayfinch/mobile/src/components/dateTime/DateTimePickerSheet';
import { IconButton } from '@wayfinch/mobile/src/components/IconButton';
import { ScalePressable } from '@wayfinch/mobile/src/components/ScalePressable';
import { colors, radii, sizes } from '@wayfinch/mobile/src/config/theme';
import { useFormatters } from '@wayfinch/mobile/src/hooks/useFormatters';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const CELL_COUNT = 6 * WEEKDAYS.length;

export function MonthCalendar({ value, onChange }: InlinePickerProps) {
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(value.slice(0, 7));
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index + 1 - getWeekday(firstDate)),
  );
  const shiftMonth = (dayCount: number) =>
    setMonth(addCalendarDays(firstDate, dayCount).slice(0, 7));

  return (
    <View>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => shiftMonth(-1)} />
        <AppText variant="rowTitle">{formatDate(firstDate, 'monthYear')}</AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => shiftMonth(31)} />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, WEEKDAYS.length).map((date) => (
          <View key={date} style={styles.cell}>
            <AppText variant="overline" color={colors.textMuted}>
              {formatDate(date, 'weekday')}
            </AppText>
          </View>
        ))}
        {dates.map((date) => (
          <ScalePressable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'dayMonthYear')}
            aria-checked={date === value}
            onPress={() => onChange(date)}
            style={[styles.cell, date === value && styles.selectedCell]}
          >
            <AppText color={date.startsWith(month) ? colors.text : colors.textMuted}>
              {formatDate(date, 'day')}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCell: { borderRadius: radii.round, backgroundColor: colors.primary },
});
