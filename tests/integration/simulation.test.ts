import fc from 'fast-check';
import { buildAccount } from '../../dev/samples/builders';
import { createRandom } from '../../dev/samples/random';
import { selectAccounts } from '../../src/store/selectors/accounts';
import { selectPayments } from '../../src/store/selectors/bills';
import { openRegister } from '../../src/store/slices/register';
import { deleteAccount, updateAccount } from '../../src/store/thunks/accounts';
import { updateBill } from '../../src/store/thunks/bills';
import { deletePayment, recordPayment } from '../../src/store/thunks/payments';
import { createCredentials } from '../helpers/credentials';
import { performAction, registerActionArbitrary } from '../helpers/registerActions';
import { flushPromises } from '../helpers/testStore';
import { account, bill, createDevice, RECORDS, syncInOrder } from './devices';
import { SYNC_FAULTS } from './syncFaults';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const STEP_COUNT = 50;
const CLOCK_OFFSETS_MS = [0, 3_600_000, -300_000];
const deletableAccount = buildAccount({ name: 'Deletable', createdAt: 2 });

function makeRandomEdit({ store }, random) {
  const { dispatch, getState } = store;
  const accountId = random.pickItem(selectAccounts(getState())).id;
  const notes = `Note ${random.nextInteger(0, 999)}`;
  const editRegister = () => {
    dispatch(openRegister(accountId));
    performAction(
      store,
      fc.sample(registerActionArbitrary, { seed: random.nextInteger(1, 1e9), numRuns: 1 })[0],
    );
  };
  const deleteLatestPayment = () =>
    selectPayments(getState())
      .slice(-1)
      .forEach(({ id }) => dispatch(deletePayment(id, 'paymentAndRow')));
  random.pickItem([
    ...Array(10).fill(editRegister),
    deleteLatestPayment,
    () =>
      dispatch(recordPayment({ billId: bill.id, date: '2027-01-09', amount: 50_00, accountId })),
    () => dispatch(updateBill(bill.id, { notes })),
    () => dispatch(updateAccount(accountId, { notes })),
    () => dispatch(deleteAccount(deletableAccount.id)),
  ])();
}

/** Returns the records of each device and of a fresh restore, and every version that was written. */
async function runSimulation(seed) {
  const random = createRandom(seed);
  const credentials = createCredentials();
  const devices = [
    await createDevice('signUp', credentials, {
      ...RECORDS,
      accounts: [account, deletableAccount],
    }),
    await createDevice('signIn', credentials),
    await createDevice('signIn', credentials),
  ];
  devices.forEach(({ services }, index) => (services.clock.currentTime += CLOCK_OFFSETS_MS[index]));
  const writtenVersions = new Set();
  const lateBatches = [];

  function editRecords(device) {
    makeRandomEdit(device, random);
    Object.values(device.readRecords()).forEach(record => writtenVersions.add(record));
  }

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickItem(devices);
    devices.forEach(({ services }) => (services.clock.currentTime += 1000));
    editRecords(device);
    await flushPromises();
    if (random.nextInteger(0, 1) === 1) {
      await random.pickItem(Object.values(SYNC_FAULTS))({
        device,
        devices,
        credentials,
        lateBatches,
        editRecords,
      });
      device.interceptors = {};
    }
  }

  // A merge can advance a paid bill, which takes one more round to reach the other devices.
  await syncInOrder(...devices, ...devices, ...devices);
  const restoredRecords = (await createDevice('signIn', credentials)).readRecords();
  return {
    deviceRecords: devices.map(device => device.readRecords()),
    restoredRecords,
    writtenVersions,
  };
}

/** A deleted account wins whatever its timestamp; otherwise the newest version must survive. */
function isLost(version, restoredRecord) {
  if (restoredRecord?.deleted && restoredRecord.id === deletableAccount.id) {
    return false;
  }
  return (
    !restoredRecord ||
    version.updatedAt > restoredRecord.updatedAt ||
    version.positionUpdatedAt > restoredRecord.positionUpdatedAt
  );
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge on the newest version of every record with seed %i',
  async seed => {
    const { deviceRecords, restoredRecords, writtenVersions } = await runSimulation(seed);

    expect(deviceRecords).toEqual(Array(3).fill(restoredRecords));
    expect(
      [...writtenVersions].filter(version => isLost(version, restoredRecords[version.id])),
    ).toEqual([]);
  },
);
