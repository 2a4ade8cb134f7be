import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';

import { takeDraft } from '../expense-draft';

/** At start-up, reopens the expense that was being typed when the app was killed. */
export function useResumedDraft(): void {
  const { keyValue } = useRuntime().services;
  const navigation = useAppNavigation();
  useEffect(() => {
    takeDraft(keyValue)
      .then(
        (draft) =>
          draft &&
          navigation.navigate('Expense', { ...draft.target, startWithCamera: false, draft: draft.typed }),
      )
      // An unreadable draft was never a record, and must not keep the app from starting.
      .catch(() => undefined);
  }, [keyValue, navigation]);
}
