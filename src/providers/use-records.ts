import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { Snapshot } from '@/storage/snapshot';

import { RECORDS_KEY, useRuntime } from './runtime';

/** A reader answers "not found" with null, as undefined means that it is still reading. */
type Answer = NonNullable<unknown> | null;
type Reader<Data> = (records: Snapshot) => Data | Promise<Data>;

/** The options of any query that follows the records. A failure goes to the screen's error boundary. */
export function useRecordsOptions(key: readonly unknown[]) {
  return {
    queryKey: [RECORDS_KEY, ...key],
    placeholderData: keepPreviousData,
    throwOnError: true,
    // A covered screen catches up when it shows again, so a save pays only for the screen in view.
    subscribed: useIsFocused(),
  };
}

/**
 * Reads from the records, and again after each change. The key names the reader and all it depends on.
 * A read that is `onlyAHint` fails quietly, so that it cannot take a half-typed form down with it.
 */
export function useRecords<Data extends Answer>(
  key: readonly unknown[],
  read: Reader<Data>,
  { onlyAHint = false } = {},
): Data | undefined {
  const { store } = useRuntime();
  const queryFn = async () => ({ answer: await read(await store.read()) });
  return useQuery({ ...useRecordsOptions(key), queryFn, throwOnError: !onlyAHint }).data?.answer;
}

/** Reads once, and never from a cache: a form must start from what is stored now. */
export function useRecordsOnce<Data extends Answer>(read: Reader<Data>): Data | undefined {
  const { store } = useRuntime();
  const queryFn = async () => read(await store.read());
  return useQuery({ queryKey: ['once', useId()], queryFn, gcTime: 0, throwOnError: true }).data;
}
