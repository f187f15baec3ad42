import type { LeaderboardEntry } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';

const UNRANKED_TEXT = '–';

/** What the podium, a row and the pinned row show of an entry. */
export function useEntryDetails({ id, displayName, rank, xp }: LeaderboardEntry) {
  const { t } = useTranslation('passport');
  const navigation = useRootNavigation();
  const { formatNumber, formatUserName } = useFormatters();
  const isCurrentUser = useCurrentUser().id === id;
  const name = isCurrentUser ? t('leaderboard.you') : formatUserName({ displayName });

  return {
    isCurrentUser,
    name,
    rankText: rank ? formatNumber(rank) : UNRANKED_TEXT,
    xpText: t('xp', { xp }),
    label: rank
      ? t('leaderboard.entryLabel', { rank, name, xp })
      : t('leaderboard.unrankedEntryLabel', { name, xp }),
    openProfile: () => navigation.push('Profile', { userId: id }),
  };
}
