import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '../../src/services/adapters/speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'FR' }] }));

const VOICES = Platform.select({
  ios: {
    excluded: { identifier: 'com.apple.eloquence.fr-FR.Eddy', language: 'fr-FR' },
    canadian: { identifier: 'com.apple.voice.compact.fr-CA.Amelie', language: 'fr-CA' },
    french: { identifier: 'com.apple.voice.compact.fr-FR.Thomas', language: 'fr-FR' },
  },
  android: {
    excluded: { identifier: 'fr-fr-x-fra-network', language: 'fr-FR' },
    canadian: { identifier: 'fr-ca-x-caa-local', language: 'fr-CA' },
    french: { identifier: 'fr-fr-x-fra-local', language: 'fr-FR' },
  },
});

test('the usable voice of the phone’s region is preferred', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(Object.values(VOICES));
  expect(await speech.findVoiceId('fr')).toBe(VOICES.french.identifier);
});

test('a network or novelty voice is never used', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([VOICES.excluded]);
  expect(await speech.findVoiceId('fr')).toBeNull();
});

test('a voice of another language is never used', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([VOICES.french]);
  expect(await speech.findVoiceId('en')).toBeNull();
});

test('a failing speech engine has no voice', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('unable to get voices'));
  expect(await speech.findVoiceId('fr')).toBeNull();
});

test('speak interrupts the previous utterance and names the voice', () => {
  speech.speak('Lire', 'voice-id');
  expect(Speech.stop).toHaveBeenCalled();
  expect(Speech.speak).toHaveBeenCalledWith('Lire', expect.objectContaining({ voice: 'voice-id' }));
});
