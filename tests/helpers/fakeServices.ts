import type { AppState, BillNotification } from '../../src/services/types';

/** Noon on Saturday, 2027-01-09, local time. */
export const START_TIME = new Date(2027, 0, 9, 12).getTime();

export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    listeners,
    emitEvent: (event: Event) => [...listeners].forEach(listener => listener(event)),
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createMemoryStore(initialValues: Record<string, string> = {}) {
  const values = { ...initialValues };
  return {
    values,
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    async setMany(entries: Record<string, string>) {
      Object.assign(values, entries);
    },
  };
}

function createFakeKeychain() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (name: string) => secrets.get(name) ?? null,
    async setSecret(name: string, value: string) {
      secrets.set(name, value);
    },
    async deleteSecret(name: string) {
      secrets.delete(name);
    },
  };
}

function createFakeNotifications() {
  const presses = createEmitter<string>();
  const notifications = {
    presses,
    isPermitted: true,
    scheduled: [] as readonly BillNotification[],
    hasPermission: async () => notifications.isPermitted,
    requestPermission: async () => notifications.isPermitted,
    openSystemSettings: async () => {},
    dismissDelivered: async () => {},
    async replaceScheduled(scheduled: readonly BillNotification[]) {
      notifications.scheduled = scheduled;
    },
    subscribeToPresses: presses.subscribe,
  };
  return notifications;
}

export function createFakeServices() {
  const clock = { currentTime: START_TIME, getCurrentTime: () => clock.currentTime };
  const clipboard = { text: '', copyText: (text: string) => (clipboard.text = text) };
  const sharedFiles: { fileName: string; content: string }[] = [];
  return {
    keyValueStore: createMemoryStore(),
    keychain: createFakeKeychain(),
    notifications: createFakeNotifications(),
    fileSharing: {
      sharedFiles,
      async shareCsvFile(fileName: string, content: string) {
        sharedFiles.splice(0, Infinity, { fileName, content });
      },
      async deleteSharedFiles() {
        sharedFiles.length = 0;
      },
    },
    clipboard,
    clock,
    backButton: createEmitter<void>(),
    appState: createEmitter<AppState>(),
    connectivity: createEmitter<boolean>(),
    DatePicker: () => null,
    backend: null,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
