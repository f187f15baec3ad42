import type { DestinationDetail } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { AppMap } from '../../components/map/AppMap';
import { NUMBERED_PIN_SIZE, NumberedPin } from '../../components/map/NumberedPin';
import { NumberBadge } from '../../components/NumberBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../config/theme';

export function StayAreas({ stayAreas }: Pick<DestinationDetail, 'stayAreas'>) {
  const { t } = useTranslation('place', { keyPrefix: 'destination' });
  const markers = stayAreas.map((area, index) => ({
    id: area.name,
    label: area.name,
    coordinates: area,
    content: <NumberedPin number={index + 1} color={colors.accent} />,
  }));

  return (
    <View>
      <SectionHeader title={t('whereToStay')} />
      <Card isPadded={false}>
        <AppMap
          label={t('stayMapLabel')}
          camera={{ type: 'fit', points: stayAreas }}
          markers={markers}
          markerSpacing={NUMBERED_PIN_SIZE}
          isInteractive={false}
          style={styles.map}
        />
        <View style={styles.rows}>
          {stayAreas.map(({ name, description }, index) => (
            <ListRow
              key={name}
              title={name}
              subtitle={description}
              leading={<NumberBadge number={index + 1} color={colors.accent} size={26} />}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, pointerEvents: 'none' },
  rows: { paddingHorizontal: 14, paddingVertical: spacing.xs },
});
