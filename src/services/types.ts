import type { ComponentType } from 'react';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  /** Atomic. There is no multiSet, because it is not atomic on iOS. */
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface IdGenerator {
  createId(): string;
}

export interface AppLifecycle {
  onForeground(handler: () => void): Unsubscribe;
  hideSplashScreen(): void;
}

export type Language = 'en' | 'fr';

export interface LocaleSettings {
  language: Language;
  regionCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface LocaleProvider {
  getLocaleSettings(): LocaleSettings;
}

export interface ReminderScheduler {
  requestPermission(): Promise<boolean>;
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Repeats daily at `time` (`HH:mm`). Returns the notification id. */
  schedule(time: string, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also reports, once, a tap that happened before the subscription. */
  onTap(handler: () => void): Unsubscribe;
}

export interface PickedFile {
  sizeInBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any temporary copy. The user's own file is never deleted. */
  release(): void;
}

export interface BackupFileService {
  shareFile(fileName: string, text: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

type AuthenticationOutcome = 'granted' | 'denied' | 'unavailable';

export interface ParentAuthenticator {
  /** Never rejects. `unavailable` means that the phone cannot verify its owner. */
  authenticate(promptMessage: string): Promise<AuthenticationOutcome>;
}

export interface SpeechService {
  /** Never rejects. Returns null when the phone has no on-device voice for `language`. */
  findVoiceId(language: Language): Promise<string | null>;
  speak(text: string, voiceId: string): void;
}

export interface HapticsService {
  playSuccess(): void;
  playLightImpact(): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openLanguageSettings(): Promise<void>;
  /** Null where reminders are punctual without a permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  formattedTime: string;
  uses24HourClock: boolean;
  onChange: (time: string) => void;
}

/** Everything that the app needs from its host. Each entry point passes its own set to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  idGenerator: IdGenerator;
  lifecycle: AppLifecycle;
  localeProvider: LocaleProvider;
  reminderScheduler: ReminderScheduler;
  backupFiles: BackupFileService;
  parentAuthenticator: ParentAuthenticator;
  speech: SpeechService;
  haptics: HapticsService;
  systemSettings: SystemSettings;
  TimePicker: ComponentType<TimePickerProps>;
}
