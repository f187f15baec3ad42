import { skipToken, useQuery } from '@tanstack/react-query';
import { insertAdSlots, ROWS_PER_AD, type AdContext, type RowOrAd } from '@wayfinch/common';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { fetchAds } from '../services/sponsorship.api';

export const ADS_QUERY_KEY = ['ads'];

/** Returns `rows` with ads between them. A null `context` or a failed request adds no ads. */
export function useAdSlots<Row>(rows: Row[], context: AdContext | null = {}): RowOrAd<Row>[] {
  const { apiClient } = useRuntime();
  const { data: ads } = useQuery({
    queryKey: [...ADS_QUERY_KEY, context],
    queryFn: context ? () => fetchAds(apiClient, context) : skipToken,
    enabled: rows.length >= ROWS_PER_AD,
  });
  return useMemo(() => insertAdSlots(rows, ads ?? []), [rows, ads]);
}
