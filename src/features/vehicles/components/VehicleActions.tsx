import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { Grid } from '@/components/ui/Layout';
import { useAttempt } from '@/components/ui/Toasts';
import { deleteVehicle, setArchived } from '@/domain/changes/vehicle-changes';
import type { Vehicle } from '@/domain/records';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import { vehicleHasRecords } from '@/storage/queries/vehicle-history';

import { useChangeVehicle } from '../hooks/use-change-vehicle';

export function VehicleActions({ vehicle: { id, archived } }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const changeVehicle = useChangeVehicle(id);
  const attempt = useAttempt();
  return (
    <Grid>
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId: id })}
        testID="action.edit"
      />
      <Button
        icon="archive-outline"
        label={t(archived ? 'vehicle.unarchive' : 'vehicle.archive')}
        onPress={() => attempt(changeVehicle((vehicle) => setArchived(vehicle, !archived)))}
        testID="action.archive"
      />
    </Grid>
  );
}

/** Offers to archive a vehicle that its records keep from being deleted. */
export function DeleteVehicleButton({ vehicle: { id, archived, plate } }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const { store } = useRuntime();
  const navigation = useAppNavigation();
  const changeVehicle = useChangeVehicle(id);
  const confirm = useConfirm();
  const attempt = useAttempt();
  const title = t('vehicle.delete');

  async function remove() {
    const refusal = await changeVehicle(async (vehicle, records) =>
      deleteVehicle(vehicle, await vehicleHasRecords(records, id)),
    );
    if (!refusal) navigation.goBack();
  }

  async function ask() {
    if (await vehicleHasRecords(await store.read(), id)) {
      const run = () => changeVehicle((vehicle) => setArchived(vehicle, true));
      confirm({
        title,
        text: t('vehicle.hasRecords'),
        choices: archived ? [] : [{ label: t('vehicle.archive'), variant: 'primary', run }],
      });
    } else {
      confirm({ title, text: t('vehicle.deleteText', { plate }), choices: [{ label: title, run: remove }] });
    }
  }

  return <Button variant="danger" label={title} onPress={() => attempt(ask())} testID="action.delete" />;
}
