import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';

import { FamilyRepository } from '../../src/persistence/FamilyRepository';
import { createAppLifecycle } from '../../src/services/adapters/appLifecycle';
import { haptics } from '../../src/services/adapters/haptics';
import { keyValueStorage } from '../../src/services/adapters/keyValueStorage';
import { NativeTimePicker } from '../../src/services/adapters/NativeTimePicker';
import { clock, idGenerator } from '../../src/services/adapters/system';
import { createSystemSettings } from '../../src/services/adapters/systemSettings';
import { createData } from '../support/families';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';

function createSettingsForVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Linking.sendIntent.mockClear();
  return createSystemSettings();
}

test('the storage, clock and id adapters store paged data and read it back', async () => {
  const services = { storage: keyValueStorage, clock, idGenerator };
  const data = createData({ streak: 260 });
  await new FamilyRepository(services).save(data);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
  expect(await new FamilyRepository(services).load()).toEqual({ ok: true, value: data });
});

test('the splash screen is held from the start', () => {
  createAppLifecycle();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('only the active app state counts as the foreground', () => {
  const handler = jest.fn();
  createAppLifecycle().onForeground(handler);
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach((status) => emitStatus(status));
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a rejected haptics call is handled', () => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  Haptics.notificationAsync.mockReturnValue(rejection);
  haptics.playSuccess();
  expect(catchSpy).toHaveBeenCalled();
});

test.each([
  [30, false],
  [31, IS_ANDROID],
])('version %i has an exact alarm setting: %s', (version, expected) => {
  expect(createSettingsForVersion(version).openExactAlarmSettings !== null).toBe(expected);
});

test.each([
  [32, IS_ANDROID ? [['android.settings.LOCALE_SETTINGS']] : []],
  [33, []],
])('version %i opens the language setting with the intents %j', async (version, expectedCalls) => {
  await createSettingsForVersion(version).openLanguageSettings();
  expect(Linking.sendIntent.mock.calls).toEqual(expectedCalls);
});

test('the native time picker starts on the stored time and reports HH:mm', () => {
  const onChange = jest.fn();
  render(
    <NativeTimePicker
      label="Time"
      time="19:30"
      formattedTime="7:30 PM"
      uses24HourClock={false}
      onChange={onChange}
    />,
  );
  if (IS_ANDROID) fireEvent.press(screen.getByRole('button', { name: 'Time, 7:30 PM' }));
  const picker = IS_ANDROID
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByLabelText('Time').props;
  picker.onValueChange({}, new Date(2027, 0, 11, 7, 5));
  expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([19, 30]);
  expect(onChange).toHaveBeenCalledWith('07:05');
});
