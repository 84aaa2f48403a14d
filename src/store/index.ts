import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { createSerialRunner } from '../services/serialRunner';
import { createSnapshotStorage } from '../services/storage/snapshotStorage';
import type { Services } from '../services/types';
import { registerExportListeners } from './listeners/export';
import { registerPersistenceListeners } from './listeners/persistence';
import { registerReminderListeners } from './listeners/reminders';
import { registerSyncListeners } from './listeners/sync';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    ...services,
    storage: createSnapshotStorage(services.keyValueStore),
    runSyncTask: createSerialRunner(),
    runReminderTask: createSerialRunner(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  registerPersistenceListeners(listeners.startListening);
  registerSyncListeners(listeners.startListening);
  registerReminderListeners(listeners.startListening);
  registerExportListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
