import { completeStartup } from '../slices/app';
import type { AppStartListening } from '../types';

/** Deletes the last export at launch; the receiving app may read it after the sheet closes. */
export function registerExportListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: completeStartup,
    effect: (_action, { extra }) => extra.fileSharing.deleteSharedFiles(),
  });
}
