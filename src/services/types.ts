import type { ComponentType } from 'react';
import type { IsoDate, Timestamp } from '../types/records';
import type { Backend } from './backend';

export type Unsubscribe = () => void;

export interface EventSource<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export interface KeyValueStore {
  /** Maps each key to its value, or to null when it is absent. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export const SECRET_NAMES = ['passcode', 'authSession'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Keychain {
  /** Resolves to null when the secret is absent, and rejects on a read error. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface BillNotification {
  id: string;
  billId: string;
  fireAt: Timestamp;
  title: string;
  body: string;
}

export interface Notifications {
  /** False both before the first request and after a refusal; Android does not distinguish them. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system allows one, and resolves to the permission. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Cancels every scheduled notification and schedules `notifications`. Calls must not overlap. */
  replaceScheduled(notifications: readonly BillNotification[]): Promise<void>;
  /** Removes delivered notifications from the notification center. */
  dismissDelivered(): Promise<void>;
  /** Reports the `billId` of each pressed notification, including one that launched the app. */
  subscribeToPresses(listener: (billId: string) => void): Unsubscribe;
}

export interface FileSharing {
  /** Replaces earlier files with `content` and opens the share sheet. Cancelling resolves. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface BackButton {
  /** Consumes Android's Back button until unsubscribed. Only the newest handler runs. */
  subscribe(handler: () => void): Unsubscribe;
}

export interface Clock {
  getCurrentTime(): Timestamp;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface DatePickerProps {
  isVisible: boolean;
  date: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}

/** Everything that needs a device or a server. The entry point supplies the implementations. */
export interface Services {
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  notifications: Notifications;
  fileSharing: FileSharing;
  clipboard: Clipboard;
  backButton: BackButton;
  clock: Clock;
  appState: EventSource<AppState>;
  /** Reports whether a network is connected, first on subscription and then on every change. */
  connectivity: EventSource<boolean>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build has no Firebase project. */
  backend: Backend | null;
}
