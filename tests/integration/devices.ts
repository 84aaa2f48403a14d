import { buildAccount, buildBill, buildRows } from '../../dev/samples/builders';
import { selectUnsyncedCount } from '../../src/store/selectors/sync';
import { openRegister } from '../../src/store/slices/register';
import { createCredentials } from '../helpers/credentials';
import { SyncDevice } from '../helpers/syncDevice';
import { editCell, getDescriptions, selectRowAt } from '../helpers/testStore';

export const account = buildAccount();
export const bill = buildBill();
export const RECORDS = {
  accounts: [account],
  transactions: buildRows(account, [
    { description: 'A' },
    { description: 'B' },
    { description: 'C' },
  ]),
  bills: [bill],
};

const openDevices: SyncDevice[] = [];

afterEach(() => Promise.all(openDevices.splice(0).map(device => device.closeDevice())));

export async function createDevice(method, credentials, records = {}) {
  const device = await new SyncDevice().launchApp(records);
  openDevices.push(device);
  await device.authenticateAndSync(method, credentials);
  device.store.dispatch(openRegister(account.id));
  return device;
}

/** Two devices of one user, both holding `RECORDS`. */
export async function createDevicePair() {
  const credentials = createCredentials();
  const first = await createDevice('signUp', credentials, RECORDS);
  const second = await createDevice('signIn', credentials);
  return { first, second, credentials };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.syncRecords();
  }
}

export function renameRow({ store }: SyncDevice, rowIndex: number, description: string) {
  selectRowAt(store, rowIndex);
  editCell(store, 'description', description);
}

export function readDescriptions({ store }: SyncDevice) {
  store.dispatch(openRegister(account.id));
  return getDescriptions(store);
}

export const countUnsynced = ({ store }: SyncDevice) => selectUnsyncedCount(store.getState());
