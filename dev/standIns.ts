import type { Services } from '../src/services/types';

type StandIns = Pick<
  Services,
  'keychain' | 'notifications' | 'fileSharing' | 'clipboard' | 'backButton' | 'connectivity'
>;

/** Escape stands in for Android's Back button. */
function createBackButton(): Services['backButton'] {
  const handlers = new Set<() => void>();
  window.addEventListener('keyup', event => event.key === 'Escape' && [...handlers].at(-1)?.());
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** Browser replacements for the libraries that need native code. */
export function createStandIns(deviceName: string): StandIns {
  const getKey = (name: string): string => `${deviceName}/${name}`;
  const isNotificationPermitted = !new URLSearchParams(window.location.search).has(
    'denyNotifications',
  );

  return {
    keychain: {
      getSecret: async name => localStorage.getItem(getKey(name)),
      setSecret: async (name, value) => localStorage.setItem(getKey(name), value),
      deleteSecret: async name => localStorage.removeItem(getKey(name)),
    },
    notifications: {
      hasPermission: async () => isNotificationPermitted,
      requestPermission: async () => isNotificationPermitted,
      openSystemSettings: async () => console.debug('notifications.openSystemSettings'),
      replaceScheduled: async schedule => console.debug('notifications.replaceScheduled', schedule),
      dismissDelivered: async () => console.debug('notifications.dismissDelivered'),
      subscribeToPresses: () => () => {},
    },
    fileSharing: {
      async shareCsvFile(fileName, content) {
        const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        URL.revokeObjectURL(href);
      },
      deleteSharedFiles: async () => {},
    },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    backButton: createBackButton(),
    connectivity: {
      subscribe(listener) {
        const controller = new AbortController();
        const reportState = (): void => listener(navigator.onLine);
        window.addEventListener('online', reportState, { signal: controller.signal });
        window.addEventListener('offline', reportState, { signal: controller.signal });
        reportState();
        return () => controller.abort();
      },
    },
  };
}
