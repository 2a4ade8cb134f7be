import { useMutation, useQuery } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/i18n/format';
import { useLocale, type Locale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import type { RecoveryPlan } from '@/storage/recovery';

const MOST_LOSSES_NAMED = 12;

function describe(plan: RecoveryPlan, { t, format }: Locale): string {
  if (plan.kind === 'earlier') return t('recovery.earlier', { moment: format.moment(plan.manifest.savedAt) });
  if (plan.kind === 'intact' || plan.losses.length === 0) return t('recovery.nothingLost');
  const parts = plan.losses.slice(0, MOST_LOSSES_NAMED).map((part) => {
    if (part === 'tires') return t('tab.tires');
    return dotted(
      format.shortMonth(part.month),
      plan.manifest.vehicles.find(({ id }) => id === part.vehicleId)?.plate,
    );
  });
  return t('recovery.salvage', { parts: parts.join('; ') + (plan.losses.length > parts.length ? '…' : '') });
}

export function RecoveryOffer({ onRecovered }: { onRecovered?: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const { store } = useRuntime();
  const navigation = useAppNavigation();
  const plan = useQuery({
    queryKey: ['recovery'],
    queryFn: () => store.planRecovery(),
    gcTime: 0,
    staleTime: 0,
  });
  const recovery = useMutation({ mutationFn: () => store.recover(), onSuccess: () => onRecovered?.() });
  return (
    <>
      <EmptyState icon="medkit-outline" title={t('recovery.damagedTitle')} text={t('recovery.damagedText')} />
      {!plan.isError && (
        <Card testID="card.recovery">
          <Text>{plan.data ? describe(plan.data, locale) : t('recovery.searching')}</Text>
          {recovery.isError && <Notice kind="error" text={t('common.changeFailed')} />}
          <Button
            variant="primary"
            label={t(plan.data?.kind === 'earlier' ? 'recovery.useCopy' : 'recovery.keepReadable')}
            busy={plan.isPending || recovery.isPending}
            onPress={recovery.mutate}
            testID="action.recover"
          />
        </Card>
      )}
      <Button
        label={t('recovery.restore')}
        onPress={() => navigation.navigate('Backup', undefined, { pop: true })}
        testID="action.backup"
      />
    </>
  );
}
