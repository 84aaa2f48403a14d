import fixture from '../../../tests/fixtures/schemaVersion1.json';
import { createFakeServices, createMemoryStore } from '../../../tests/helpers/fakeServices';
import {
  createRegisterStore,
  enterRow,
  flushPromises,
  launchStore,
} from '../../../tests/helpers/testStore';
import { DOCUMENT_NAMES } from '../../services/storage/format';
import { COLLECTION_NAMES } from '../../types/records';
import { selectAccountSummaries, selectRows } from '../selectors/accounts';
import { selectHasSaveFailed, selectStartupStatus, setAppState } from '../slices/app';
import { selectTables } from '../slices/records';
import { updateSettings } from '../slices/settings';

const launchOn = keyValueStore => launchStore({ ...createFakeServices(), keyValueStore });

async function readStoredDescriptions(services, accountId) {
  await flushPromises();
  const store = await launchStore(services);
  return selectRows(store.getState(), accountId).map(row => row.description);
}

async function failOneWrite() {
  const context = await createRegisterStore();
  jest
    .spyOn(context.services.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));
  enterRow(context.store, 'end', 'First', '1');
  await flushPromises();
  return context;
}

describe('schema version 1', () => {
  test.each(COLLECTION_NAMES)('opens with every record of %s', async name => {
    const expectedRecords = Object.keys(fixture)
      .filter(key => key.startsWith('records/'))
      .sort()
      .flatMap(key => JSON.parse(fixture[key])[name]);

    const store = await launchOn(createMemoryStore(fixture));

    expect(expectedRecords).not.toEqual([]);
    expect(selectTables(store.getState())[name].flat()).toEqual(expectedRecords);
  });

  test.each(DOCUMENT_NAMES)('opens with its %s', async name => {
    const store = await launchOn(createMemoryStore(fixture));

    expect(store.getState()[name]).toEqual(JSON.parse(fixture[name]));
  });

  test('opens with the same balances', async () => {
    const store = await launchOn(createMemoryStore(fixture));

    expect(selectAccountSummaries(store.getState())[0].totals).toEqual({
      cleared: 821_25,
      pending: -45_20,
      reconciled: 950_00,
      total: 776_05,
    });
  });
});

describe.each([
  ['a bucket that is not JSON', { 'records/00': '{' }, 'unreadableData'],
  ['a bucket without its collections', { 'records/00': '{}' }, 'unreadableData'],
  ['settings that are not an object', { settings: 'null' }, 'unreadableData'],
  ['records without a schema version', { schemaVersion: undefined }, 'unreadableData'],
  ['a newer schema version', { schemaVersion: '2' }, 'newerSchema'],
])('with %s', (_title, damagedValues, expectedStatus) => {
  const storedValues = { ...fixture, ...damagedValues };

  test('fails to start', async () => {
    const store = await launchOn(createMemoryStore(storedValues));

    expect(selectStartupStatus(store.getState())).toBe(expectedStatus);
  });

  test('overwrites nothing', async () => {
    const keyValueStore = createMemoryStore(storedValues);
    const store = await launchOn(keyValueStore);

    store.dispatch(updateSettings({ dueSoonDays: 9 }));
    await flushPromises();

    expect(keyValueStore.values).toEqual(storedValues);
  });
});

test('writes only the bucket of a changed row', async () => {
  const { store, services } = await createRegisterStore(Array(50).fill({}));
  enterRow(store, 'end', '', '1');
  await flushPromises();
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');

  enterRow(store, 'end', '', '2');
  await flushPromises();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [expect.stringMatching(/^records\//)],
  ]);
});

test('includes the changes of a failed write in the next write', async () => {
  const { store, services, account } = await failOneWrite();

  enterRow(store, 'end', 'Second', '2');

  expect(await readStoredDescriptions(services, account.id)).toEqual(['First', 'Second']);
});

test('retries a failed write when the app goes to the background', async () => {
  const { store } = await failOneWrite();

  store.dispatch(setAppState('background'));
  await flushPromises();

  expect(selectHasSaveFailed(store.getState())).toBe(false);
});

test('starts no write while another is pending', async () => {
  const { store, services } = await createRegisterStore();
  const setMany = jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockReturnValueOnce(new Promise(() => {}));

  for (const description of ['First', 'Second']) {
    enterRow(store, 'end', description, '1');
    await flushPromises();
  }

  expect(setMany).toHaveBeenCalledTimes(1);
});
