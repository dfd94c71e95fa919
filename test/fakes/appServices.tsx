import { TextInput } from 'react-native';

import { createStoreServices } from './storeServices';

function FakeTimePicker({ label, formattedTime, onChange }) {
  return <TextInput aria-label={label} value={formattedTime} onChangeText={onChange} />;
}

export async function createAppServices(options) {
  const foregroundHandlers = new Set();
  return {
    ...(await createStoreServices(options)),
    lifecycle: {
      onForeground(handler) {
        foregroundHandlers.add(handler);
        return () => foregroundHandlers.delete(handler);
      },
      fireForeground: () => foregroundHandlers.forEach((handler) => handler()),
      hideSplashScreen: jest.fn(),
    },
    parentAuthenticator: { authenticate: jest.fn(async () => 'granted') },
    speech: { findVoiceId: jest.fn(async (language) => `${language}-voice`), speak: jest.fn() },
    haptics: { playSuccess: jest.fn(), playLightImpact: jest.fn() },
    systemSettings: {
      openAppSettings: jest.fn(async () => {}),
      openLanguageSettings: jest.fn(async () => {}),
      openExactAlarmSettings: null,
    },
    TimePicker: FakeTimePicker,
  };
}
