import memoize from 'lodash-es/memoize';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { LockGate } from './src/components/app/LockGate';
import { SheetProvider } from './src/components/app/SheetProvider';
import { StartupGate } from './src/components/app/StartupGate';
import { ToastHost } from './src/components/app/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store';

// Android remounts the app when it recreates the Activity; two stores would overwrite each other.
const getStore = memoize(createAppStore);

/** The entry point supplies `services` and the safe-area provider. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={getStore(services)}>
        <I18nextProvider i18n={i18n}>
          <AppearanceProvider>
            <StartupGate>
              <ErrorBoundary>
                <LockGate>
                  <SheetProvider>
                    <AppNavigator />
                  </SheetProvider>
                  <ToastHost />
                </LockGate>
              </ErrorBoundary>
            </StartupGate>
          </AppearanceProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
