import { useInfiniteQuery } from '@tanstack/react-query';

import type { Month } from '@/domain/calendar';
import type { TripFilter } from '@/domain/trip-filter';
import { useRuntime } from '@/providers/runtime';
import { useRecordsOptions } from '@/providers/use-records';
import { findTrips } from '@/storage/queries/trips';

// Enough to fill a screen. The list asks for more as its end comes near.
const BATCH_SIZE = 12;

export function useTripList(filter: TripFilter) {
  const { store } = useRuntime();
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    ...useRecordsOptions(['trips', filter]),
    queryFn: async ({ pageParam }) =>
      findTrips(await store.read(), filter, { atLeast: BATCH_SIZE, before: pageParam }),
    initialPageParam: undefined as Month | undefined,
    getNextPageParam: (batch) => batch.stoppedAt,
  });
  return {
    trips: data?.pages.flatMap((batch) => batch.trips),
    // Cancelling a refresh would leave the batches already shown out of date.
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
