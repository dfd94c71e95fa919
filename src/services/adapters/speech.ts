import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '../types';

const SPEECH_RATE = 0.9;

function isUsableVoice({ identifier }: Speech.Voice): boolean {
  // Other Android voices can send the text to a server.
  if (Platform.OS === 'android') return identifier.endsWith('-local');
  // Every iOS voice is on the device, but these two families are novelty and robotic voices.
  return !/^com\.apple\.(speech\.synthesis|eloquence)\./.test(identifier);
}

export const speech: SpeechService = {
  async findVoiceId(language) {
    const allVoices = await Speech.getAvailableVoicesAsync().catch(() => []);
    const voices = allVoices.filter(
      (voice) => voice.language.split('-')[0] === language && isUsableVoice(voice),
    );
    const regionalTag = `${language}-${getLocales()[0].regionCode}`;
    return (
      (voices.find((voice) => voice.language === regionalTag) ?? voices[0])?.identifier ?? null
    );
  },

  speak(text, voiceId) {
    // Utterances are queued, so repeated taps would otherwise keep talking.
    void Speech.stop();
    Speech.speak(text, { voice: voiceId, rate: SPEECH_RATE, useApplicationAudioSession: false });
  },
};
