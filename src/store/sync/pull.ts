import { buildChangeSet, stampChanges } from '../../domain/records/changeSets';
import { repairDueDates } from '../../domain/sync/billRepair';
import { mergeRecords } from '../../domain/sync/merge';
import type { PageCursor, RemoteHead, RemotePage } from '../../services/backend';
import {
  COLLECTION_NAMES,
  type ChangeSet,
  type CollectionName,
  type SyncedRecord,
} from '../../types/records';
import { selectAccount, selectRows } from '../selectors/accounts';
import { selectSelectedRow } from '../selectors/register';
import { applyRemoteChanges, selectTables } from '../slices/records';
import { setSelectedRow } from '../slices/register';
import { addSyncNotice, setSyncProgress } from '../slices/sync';
import { selectSyncCheckpoint, updateCheckpoint } from '../slices/syncCheckpoint';
import type { AppThunk, RootState } from '../types';
import { resetSyncState, type SyncSession } from './session';

function downloadRecords(
  session: SyncSession,
  afterRevision: number,
): AppThunk<Promise<ChangeSet>> {
  const readPage = (name: CollectionName, cursor: PageCursor): Promise<RemotePage> =>
    session.sendRequest(({ remoteStore }) => remoteStore.readPage(session.userId, name, cursor));

  return async dispatch => {
    const recordsByCollection: Partial<Record<CollectionName, SyncedRecord[]>> = {};
    let recordCount = 0;
    // Payments are read after bills, so they are never older than the bills that they settle.
    for (const name of COLLECTION_NAMES) {
      let cursor: PageCursor | null = { revision: afterRevision };
      while (cursor) {
        const page: RemotePage = await readPage(name, cursor);
        (recordsByCollection[name] ??= []).push(...page.records);
        recordCount += page.records.length;
        cursor = page.nextCursor;
        if (cursor) {
          dispatch(setSyncProgress({ direction: 'download', recordCount, totalCount: null }));
        }
      }
    }
    return buildChangeSet(name => recordsByCollection[name] ?? []);
  };
}

function applyRemoteRecords(remoteRecords: ChangeSet): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const changes = mergeRecords(selectTables(previousState), remoteRecords);
    dispatch(applyRemoteChanges(changes));

    // A time of 0 advances updatedAt by 1 ms, so this repair never wins over a later user edit.
    const tables = selectTables(getState());
    const bills = repairDueDates(selectTables(previousState), tables, remoteRecords);
    dispatch(applyRemoteChanges(stampChanges(tables, { bills }, 0)));
    dispatch(reportRemoteDeletions(previousState, changes));
  };
}

/** Tells the user when a deletion on another device took local work with it. */
function reportRemoteDeletions(previousState: RootState, changes: ChangeSet): AppThunk {
  return (dispatch, getState) => {
    if (selectSelectedRow(previousState) && !selectSelectedRow(getState())) {
      dispatch(setSelectedRow(null));
      dispatch(addSyncNotice({ type: 'selectedRowDeleted' }));
    }

    for (const { id, deleted } of changes.accounts ?? []) {
      const account = selectAccount(previousState, id);
      if (deleted && account && selectRows(previousState, id).some(row => row.dirty)) {
        dispatch(addSyncNotice({ type: 'accountDeleted', accountName: account.name }));
      }
    }
  };
}

/** Merges every batch through `head`. The records and the checkpoint change in one write. */
export function pullChanges(
  session: SyncSession,
  head: RemoteHead | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { generationId, lastSyncedRevision } = selectSyncCheckpoint(getState());
    const wasBackupReset =
      generationId !== null &&
      (head?.generationId !== generationId || head.revision < lastSyncedRevision);
    if (wasBackupReset) {
      // A deleted user's token stays valid for an hour, and must not recreate the backup.
      await session.sendRequest(({ auth }) => auth.refreshToken());
      dispatch(resetSyncState());
    }

    const afterRevision = wasBackupReset ? 0 : lastSyncedRevision;
    if (head && head.revision !== afterRevision) {
      dispatch(applyRemoteRecords(await dispatch(downloadRecords(session, afterRevision))));
      dispatch(
        updateCheckpoint({ generationId: head.generationId, lastSyncedRevision: head.revision }),
      );
    }
  };
}

export function readHead(session: SyncSession): Promise<RemoteHead | null> {
  return session.sendRequest(({ remoteStore }) => remoteStore.readHead(session.userId));
}
