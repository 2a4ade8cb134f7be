import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import type { Option } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/Toasts';
import { CURRENCY_LABELS, LANGUAGES, THEMES, type Settings } from '@/domain/settings';
import { useLocale } from '@/i18n/locale';
import { useRuntime, useSaved } from '@/providers/runtime';

// Each in its own language, so that a wrong choice can be undone without reading the others.
const LANGUAGE_NAMES = { pt: 'Português', en: 'English', es: 'Español (beta)' };

type Chosen = 'theme' | 'language' | 'currency' | 'backupSchedule';

interface SettingChoiceProps<Name extends Chosen> {
  name: Name;
  options: Option<Settings[Name]>[];
  hint?: string;
}

export function SettingChoice<Name extends Chosen>({ name, options, hint }: SettingChoiceProps<Name>) {
  const { t } = useLocale();
  const { settings } = useRuntime();
  const attempt = useAttempt();
  const value = useSaved(settings)[name];
  const label = t(`settings.${name as Chosen}`);
  return (
    <Stack gap="tiny">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Segmented
        label={label}
        value={value}
        options={options}
        onChange={(next) => attempt(settings.update({ [name]: next }))}
        testID={`field.${name}`}
      />
      {hint && <Text variant="hint">{hint}</Text>}
    </Stack>
  );
}

export function Preferences() {
  const { t } = useLocale();
  return (
    <Card>
      <SettingChoice
        name="theme"
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
      />
      <SettingChoice
        name="language"
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <SettingChoice
        name="currency"
        hint={t('settings.currencyHint')}
        options={CURRENCY_LABELS.map((value) => ({
          value,
          label: value === 'none' ? t('settings.noCurrency') : value,
        }))}
      />
    </Card>
  );
}
