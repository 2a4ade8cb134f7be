import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { expoCrypto } from '@/services/crypto';
import { expoDevice } from '@/services/device';

import { App } from '../../app/App';
import { PhoneFiles } from '../fakes/phone-files';
import { aVehicle } from '../fakes/records';
import { storeWith } from '../fakes/store';

jest.useFakeTimers();

function BrokenDatePicker() {
  throw new Error('A fault in one screen');
}

test('a crash on one screen shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { files } = await storeWith({ vehicles: [aVehicle()] });
  const find = (testId) => screen.findByTestId(testId, {}, { timeout: 60_000 });
  render(
    <App
      services={{
        documents: files,
        cache: new PhoneFiles(),
        keyValue: AsyncStorage,
        crypto: expoCrypto,
        device: expoDevice,
        DatePicker: BrokenDatePicker,
      }}
    />,
  );

  fireEvent.press(await find('action.newTrip'));
  await find('action.retry');
  expect(screen.getByText('Esta tela deu erro')).toBeTruthy();
  fireEvent.press(await find('action.back'));
  expect(await find('figure.profit')).toHaveTextContent('R$ 0,00');
});
