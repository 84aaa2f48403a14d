import { v4 as createUuid } from 'uuid';
import { listChangedRecords } from '../../domain/records/changeSets';
import { countDirtyRecords, getNextBatch, markBatchUploaded } from '../../domain/sync/queue';
import type { ChangeSet } from '../../types/records';
import { applyDirtyFlags, selectTables } from '../slices/records';
import { setSyncProgress } from '../slices/sync';
import { selectSyncCheckpoint, updateCheckpoint } from '../slices/syncCheckpoint';
import type { AppThunk } from '../types';
import type { SyncSession } from './session';

function uploadBatch(session: SyncSession, batch: ChangeSet): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const checkpoint = selectSyncCheckpoint(getState());
    const revision = checkpoint.lastSyncedRevision + 1;
    const generationId = checkpoint.generationId ?? createUuid();
    await session.sendRequest(({ remoteStore }) =>
      remoteStore.writeBatch(session.userId, { revision, generationId }, batch),
    );
    dispatch(applyDirtyFlags(markBatchUploaded(selectTables(getState()), batch)));
    dispatch(updateCheckpoint({ generationId, lastSyncedRevision: revision }));
  };
}

/** Uploads batches until no record is dirty. */
export function pushChanges(session: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const totalCount = countDirtyRecords(selectTables(getState()));
    let recordCount = 0;
    let batch = getNextBatch(selectTables(getState()));
    while (batch) {
      await dispatch(uploadBatch(session, batch));
      recordCount += listChangedRecords(batch).length;
      if (recordCount < totalCount) {
        dispatch(setSyncProgress({ direction: 'upload', recordCount, totalCount }));
      }
      batch = getNextBatch(selectTables(getState()));
    }
  };
}
