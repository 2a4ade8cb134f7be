import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppRegistry, BackHandler, Platform } from 'react-native';

import { expoDevice } from '@/services/device';
import { expoFileArea } from '@/services/files';
import { expoReceiptCamera } from '@/services/receipts';

jest.useFakeTimers();

const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const PhoneApp = registered.mock.calls[0][1]();

const PATIENTLY = { timeout: 60_000 };
// Covered screens stay mounted, and the one in front comes last.
const find = async (testId) => (await screen.findAllByTestId(testId, {}, PATIENTLY)).at(-1);
async function tap(testId) {
  const control = await find(testId);
  await waitFor(() => expect(control).toBeEnabled());
  await fireEventAsync.press(control);
}
const type = async (name, text) => fireEventAsync.changeText(await find(`field.${name}`), text);
const expectFigure = (name, text) =>
  waitFor(() => expect(screen.getAllByTestId(`figure.${name}`).at(-1)).toHaveTextContent(text), PATIENTLY);

beforeEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
  await expoFileArea(Paths.document).remove('data');
  render(<PhoneApp />);
  await tap('action.addVehicle');
  await type('plate', 'abc1d23');
  await tap('action.save');
  await type('origin', 'Sorriso');
  await type('destination', 'Santos');
  await type('freightAmount', '5.000');
  await tap('action.save');
  await tap('action.addExpense');
  await type('amount', '1.800');
});

test('records a trip, shows its profit, and still has it after a restart', async () => {
  await tap('action.save');
  await expectFigure('profit', 'R$ 3.200,00');
  await expectFigure('margin', '64%');

  screen.unmount();
  render(<PhoneApp />);
  await expectFigure('profit', 'R$ 3.200,00');
});

test("takes a date and a category from the system's own pickers", async () => {
  const day = new Date(2026, 2, new Date().getDate() === 10 ? 11 : 10, 23, 30);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, day));
    await tap('field.date');
    fireEvent(await find('field.category'), 'valueChange', 'toll');
  } else {
    await tap('field.date');
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, day);
    await tap('field.category');
    fireEvent(await find('wheel'), 'valueChange', 'toll');
    await tap('action.choose');
  }
  await tap('action.save');
  expect(await find('spending.toll')).toHaveTextContent(new RegExp(`${day.getDate()}/03/2026`));
});

test('a refused camera explains itself, and offers the gallery and the settings', async () => {
  jest.spyOn(expoReceiptCamera, 'mayUseCamera').mockResolvedValue(false);
  jest.spyOn(expoReceiptCamera, 'chooseFromGallery').mockResolvedValue('AAEC');
  const openSettings = jest.spyOn(expoDevice, 'openSettings').mockResolvedValue();
  await tap('action.camera');
  await tap('action.openSettings');
  expect(screen.getByText(/não tem permissão para usar a câmera/)).toBeTruthy();
  expect(openSettings).toHaveBeenCalled();
  await tap('action.gallery');
  await find('action.viewPhoto');
});

test('killed while the camera is open, it brings back the half-typed expense and its photo', async () => {
  jest.spyOn(expoReceiptCamera, 'mayUseCamera').mockResolvedValue(true);
  jest.spyOn(expoReceiptCamera, 'recoverPhoto').mockResolvedValue('AAEC');
  const takePhoto = jest.spyOn(expoReceiptCamera, 'takePhoto').mockReturnValue(new Promise(() => {}));
  await tap('action.camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  screen.unmount();
  render(<PhoneApp />);
  await find('action.viewPhoto');
  await tap('action.save');
  await expectFigure('expenses', 'R$ 1.800,00');
  expect(await expoFileArea(Paths.document).list('data/sets/0/photos')).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('the back button closes a question, and leaves the form under it as typed', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await tap('action.close');
    await find('action.stay');
    await act(async () => expect(listening.mock.lastCall[1]()).toBe(true));
    expect(screen.queryByTestId('action.stay')).toBeNull();
    expect(await find('field.amount')).toHaveDisplayValue('1.800');
  });
}
