import type { Destination } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useDestinations } from '../../hooks/useDestinations';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecentSearches } from './useRecentSearches';

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
  onSelectDestination: (destination: Destination) => void;
}

/** Shown while the search field is empty. */
export function SearchSuggestions({ onSelectQuery, onSelectDestination }: SearchSuggestionsProps) {
  const { t } = useTranslation('explore');
  const { formatCityName } = useFormatters();
  const { recentQueries, clearRecentQueries } = useRecentSearches();
  const { data: destinations } = useDestinations();

  return (
    <>
      {recentQueries.length > 0 && (
        <>
          <SectionHeader
            title={t('search.recent')}
            trailing={<TextLink label={t('search.clearRecent')} onPress={clearRecentQueries} />}
          />
          <ListGroup>
            {recentQueries.map((query) => (
              <ListRow
                key={query}
                icon="time-outline"
                title={query}
                hasChevron={false}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {destinations && (
        <>
          <SectionHeader title={t('drawer.featured')} />
          <ChipRow isWrapping>
            {destinations.map((destination) => (
              <Chip
                key={destination.id}
                label={formatCityName(destination.name)}
                illustration={destination.coverTypes[0]}
                onPress={() => onSelectDestination(destination)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}
