import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Illustration } from '../../components/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Mascot } from '../../components/Mascot';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';

const PICTURE_SIZE = 36;

/** Leads to the assistant and to import once plans have replaced the empty state. */
export function NextTripSection() {
  const { t } = useTranslation('plans', { keyPrefix: 'nextTrip' });
  const navigation = useRootNavigation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('title')} />
      <ListGroup>
        <ListRow
          title={t('describe')}
          subtitle={t('describeDetail')}
          leading={<Mascot size={PICTURE_SIZE} />}
          onPress={() =>
            navigation.navigate('Assistant', { threadId: createUuid(), isNewThread: true })
          }
        />
        <ListRow
          title={t('import')}
          subtitle={t('importDetail')}
          leading={<Illustration name="camera" size={PICTURE_SIZE} />}
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
