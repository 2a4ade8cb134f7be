import { useState } from 'react';

import { SuggestField } from '@/components/form/SuggestField';
import { TextField } from '@/components/form/TextField';
import { placeName } from '@/domain/trip-filter';
import { useLocale } from '@/i18n/locale';

import { stateOfCity, suggestCities } from '../cities';
import type { TripFormState } from '../trip-rules';

export function PlaceField({ form, end }: { form: TripFormState; end: 'origin' | 'destination' }) {
  const { t } = useLocale();
  const stateField = `${end}State` as const;
  const [isStateTyped, setStateTyped] = useState(false);
  return (
    <SuggestField
      field={form.fields[end]}
      label={t(`trip.${end}`)}
      placeholder={t('trip.city')}
      onEdit={(typed) => !isStateTyped && form.set({ [stateField]: stateOfCity(typed) })}
      suggest={(typed) =>
        suggestCities(typed).map(({ name, state }) => ({
          label: placeName(name, state),
          pick: () => form.set({ [end]: name, [stateField]: state }),
        }))
      }
      beside={
        <TextField
          field={form.fields[stateField]}
          label={t('trip.state')}
          autoCapitalize="characters"
          onEdit={(typed) => setStateTyped(typed !== '')}
        />
      }
    />
  );
}
