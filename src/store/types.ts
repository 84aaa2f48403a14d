import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { SerialRunner } from '../services/serialRunner';
import type { SnapshotStorage } from '../services/storage/snapshotStorage';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra extends Services {
  storage: SnapshotStorage;
  runSyncTask: SerialRunner;
  runReminderTask: SerialRunner;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
