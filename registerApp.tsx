import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import type { Backend } from './src/services/backend';
import { deviceServices, registerNotificationBackgroundHandler } from './src/services/device';

/** Registers the app with the device services; release and debug builds differ in `backend`. */
export function registerApp(backend: Backend | null): void {
  const services = { ...deviceServices, backend };

  function AppRoot(): ReactNode {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  registerNotificationBackgroundHandler();
  AppRegistry.registerComponent(appName, () => AppRoot);
}
