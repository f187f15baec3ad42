import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { spacing } from '../../config/theme';

export interface StopActivityProps {
  /** Null unless another member added the stop. */
  addedByName: string | null;
  /** True when another member added or changed the stop since the plan was last opened. */
  isChanged: boolean;
}

export function StopActivity({ addedByName, isChanged }: StopActivityProps) {
  const { t } = useTranslation('sync');
  if (!addedByName && !isChanged) return null;

  return (
    <View style={styles.row}>
      {isChanged && <Tag label={t('activity.changed')} tone="cardSuccess" />}
      {addedByName ? (
        <Tag label={t('activity.addedBy', { name: addedByName })} tone="cardNeutral" />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
