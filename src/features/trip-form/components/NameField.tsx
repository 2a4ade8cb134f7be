import { SuggestField } from '@/components/form/SuggestField';
import { bestMatches } from '@/domain/suggestions';
import { foldText } from '@/domain/text';
import { useLocale } from '@/i18n/locale';
import { useRecords } from '@/providers/use-records';
import { knownNames } from '@/storage/queries/trips';

import type { TripFormState } from '../trip-rules';

/** A client's or driver's name, with suggestions from earlier trips. */
export function NameField({ form, of }: { form: TripFormState; of: 'client' | 'driver' }) {
  const { t } = useLocale();
  const field = `${of}Name` as const;
  const known = useRecords(
    ['names', of],
    async (records) =>
      (await knownNames(records, `${of}s`)).map((name) => ({ name, folded: foldText(name) })),
    { onlyAHint: true },
  );
  return (
    <SuggestField
      field={form.fields[field]}
      label={t(`trip.${of}`)}
      suggest={(typed) =>
        bestMatches(known ?? [], typed)
          .filter(({ name }) => name !== typed)
          .map(({ name }) => ({ label: name, pick: () => form.set({ [field]: name }) }))
      }
    />
  );
}
