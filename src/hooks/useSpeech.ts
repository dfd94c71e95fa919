import { useEffect, useState } from 'react';

import { useAppState, useServices } from './useAppStore';

/** Returns null while there is no on-device voice for the app's language. */
export function useSpeech(): ((text: string) => void) | null {
  const { speech } = useServices();
  const language = useAppState((state) => state.locale.language);
  const [voice, setVoice] = useState<{ language: string; id: string | null } | null>(null);

  useEffect(() => {
    void speech.findVoiceId(language).then((id) => setVoice({ language, id }));
  }, [speech, language]);

  const voiceId = voice?.language === language ? voice.id : null;
  return voiceId === null ? null : (text) => speech.speak(text, voiceId);
}
