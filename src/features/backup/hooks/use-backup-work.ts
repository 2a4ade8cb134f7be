import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';

import type { Stage } from '../backup-activity';
import { backupContext, type BackupContext } from '../backup-context';
import { problemOf } from '../backup-error';
import { failureText } from '../backup-labels';

// A record typed during these would be replaced a moment later, so the screen cannot be left.
const REPLACING: (Stage | undefined)[] = ['downloading', 'restoring', 'erasing'];

export type BackupWork = ReturnType<typeof useBackupWork>;

export function useBackupWork() {
  const locale = useLocale();
  const navigation = useNavigation();
  const context = backupContext(useRuntime());
  const activity = useSyncExternalStore(context.activity.changes.subscribe, context.activity.get);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (job: (context: BackupContext) => Promise<unknown>) => job(context),
  });
  usePreventRemove(REPLACING.includes(activity?.stage), ({ data }) => {
    if (!context.activity.get()) navigation.dispatch(data.action);
  });
  return {
    run: mutate,
    activity,
    isBusy: isPending || activity !== undefined,
    problem: error && problemOf(error),
    failure: error && failureText(error, locale),
  };
}
