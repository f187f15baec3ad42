import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/routes';

export function PlansEmptyState() {
  const { t } = useTranslation(['plans', 'import']);
  const navigation = useRootNavigation();

  return (
    <EmptyState
      illustration="suitcase"
      accents={['map', 'compass']}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <Button
        label={t('askAssistant')}
        icon="sparkles"
        onPress={() => navigation.navigate('Assistant')}
      />
      <Button
        label={t('import:importVideo')}
        icon="videocam"
        variant="secondary"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
