import { useTranslation } from 'react-i18next';
import { useDestinations } from '../../hooks/useDestinations';
import { useRootNavigation } from '../../navigation/routes';
import { Flag } from '../Flag';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** A row that opens the destination's page. Renders nothing until the destinations have loaded. */
export function DestinationLink({ destinationId }: { destinationId: string | null | undefined }) {
  const { t } = useTranslation('place', { keyPrefix: 'destination' });
  const navigation = useRootNavigation();
  const destination = useDestinations().data?.find(({ id }) => id === destinationId);
  if (!destination) return null;

  return (
    <ListGroup>
      <ListRow
        title={t('linkTitle', { name: destination.name })}
        subtitle={t('linkSubtitle')}
        leading={<Flag countryCode={destination.countryCode} size={36} />}
        onPress={() => navigation.navigate('Destination', { destinationId: destination.id })}
      />
    </ListGroup>
  );
}
