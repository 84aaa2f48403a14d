import { BackendError } from '../../src/services/backend';
import { deleteBackup, signOutUser } from '../../src/store/sync/user';
import { createCredentials } from '../helpers/credentials';
import { createOfflineError } from '../helpers/syncDevice';

function syncWithInterceptor(device, methodName, interceptor) {
  device.interceptOnce(methodName, interceptor);
  return device.syncRecords();
}

async function dropResponse(sendRequest) {
  await sendRequest();
  throw createOfflineError();
}

async function interruptDeletion({ device, credentials }, methodName) {
  device.interceptOnce(methodName, dropResponse);
  await expect(device.store.dispatch(deleteBackup(credentials.password))).rejects.toThrow(
    'injected',
  );
}

/** The steps that the simulation chooses from. */
export const SYNC_FAULTS = {
  syncNormally: ({ device }) => device.syncRecords(),

  syncConcurrently: ({ devices }) => Promise.all(devices.map(device => device.syncRecords())),

  dropPullResponse: ({ device }) => syncWithInterceptor(device, 'readPage', dropResponse),

  dropPushResponse: ({ device }) => syncWithInterceptor(device, 'writeBatch', dropResponse),

  refusePush: ({ device }) =>
    syncWithInterceptor(device, 'writeBatch', () =>
      Promise.reject(new BackendError('permissionDenied', 'injected refusal')),
    ),

  timeOutPush: ({ device, lateBatches }) =>
    syncWithInterceptor(device, 'writeBatch', async sendRequest => {
      lateBatches.push(sendRequest);
      throw createOfflineError();
    }),

  deliverLateBatches: ({ lateBatches }) =>
    Promise.allSettled(lateBatches.splice(0).map(sendRequest => sendRequest())),

  editDuringPush: ({ device, editRecords }) =>
    syncWithInterceptor(device, 'writeBatch', sendRequest => {
      editRecords(device);
      return sendRequest();
    }),

  restartDuringPush: ({ device }) =>
    syncWithInterceptor(device, 'writeBatch', sendRequest =>
      sendRequest().finally(() => device.restartApp()),
    ),

  async signInAnotherUser({ device, credentials }) {
    await device.store.dispatch(signOutUser());
    await device.authenticateAndSync('signUp', createCredentials());
    await device.store.dispatch(signOutUser());
    await device.authenticateAndSync('signIn', credentials);
  },

  interruptRecordDeletion: context => interruptDeletion(context, 'deletePage'),

  interruptHeadDeletion: context => interruptDeletion(context, 'deleteHead'),
};
