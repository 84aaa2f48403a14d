import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { EMULATOR_OPTIONS, FIRESTORE_EMULATOR } from '../../dev/emulatorConfig';
import {
  buildAccount,
  buildBill,
  buildPayment,
  buildQuickfillEntries,
  buildTransaction,
} from '../../dev/samples/builders';
import { MAX_AMOUNT } from '../../src/domain/limits';
import { toDocumentData } from '../../src/services/firebase/documents';

const VALID_RECORDS = {
  accounts: buildAccount(),
  transactions: buildTransaction(),
  quickfill: buildQuickfillEntries([buildTransaction({ description: 'Cafe' })])[0],
  bills: buildBill(),
  billPayments: buildPayment(buildBill()),
};

const OUT_OF_RANGE_FIELDS = {
  accounts: [
    { name: '' },
    { name: 'x'.repeat(61) },
    { type: 'loan' },
    { openingBalance: -MAX_AMOUNT - 1 },
    { notes: 'x'.repeat(5001) },
  ],
  transactions: [
    { deduction: -1 },
    { deduction: 0 },
    { deposit: 1 },
    { deduction: 1.5 },
    { date: '2200-01-01' },
    { description: 'x'.repeat(121) },
    { pending: true, reconciled: true },
    { accountId: 'checking' },
  ],
  quickfill: [{ description: '' }, { useCount: 0 }, { lastDeduction: MAX_AMOUNT + 1 }],
  bills: [
    { payee: '' },
    { amountDue: 0 },
    { anchorDay: 32 },
    { recurrence: 'daily' },
    { nextDueDate: '2027-13-01' },
  ],
  billPayments: [
    { amount: 0 },
    { amount: MAX_AMOUNT + 1 },
    { cycleDueDate: '1899-12-31' },
    { transactionId: '' },
  ],
};

let environment;
let ownerId;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_OPTIONS.projectId,
    firestore: { ...FIRESTORE_EMULATOR, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(() => {
  ownerId = randomUUID();
  clients = {
    owner: environment.authenticatedContext(ownerId),
    'another user': environment.authenticatedContext(randomUUID()),
    'a signed-out client': environment.unauthenticatedContext(),
  };
});

afterAll(() => environment.cleanup());

const getDocument = (path, clientName = 'owner') =>
  clients[clientName].firestore().doc(`users/${ownerId}${path}`);
const expectDenial = request =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });

function testOwnership(path, data) {
  const nextData = { ...data, revision: 2 };

  test('the owner creates, updates and reads it', async () => {
    await getDocument(path).set(data);
    await getDocument(path).set(nextData);

    expect((await getDocument(path).get()).data()).toEqual(nextData);
  });

  test('the owner deletes it', async () => {
    await getDocument(path).set(data);

    await expect(getDocument(path).delete()).resolves.toBeUndefined();
  });

  describe.each(['another user', 'a signed-out client'])('%s', clientName => {
    test('cannot create it', () => expectDenial(getDocument(path, clientName).set(data)));

    test.each([
      ['read', document => document.get()],
      ['list', document => document.parent.get()],
      ['update', document => document.set(nextData)],
      ['delete', document => document.delete()],
    ])('cannot %s it', async (_operation, sendRequest) => {
      await getDocument(path).set(data);

      await expectDenial(sendRequest(getDocument(path, clientName)));
    });
  });
}

function testSchema(path, data) {
  test.each(['role', 'plan'])('the unknown field %s is rejected', field =>
    expectDenial(getDocument(path).set({ ...data, [field]: 'premium' })),
  );

  test.each(Object.keys(data))('%s is rejected with the wrong type', field =>
    expectDenial(
      getDocument(path).set({ ...data, [field]: typeof data[field] === 'string' ? 1 : '1' }),
    ),
  );

  test.each(Object.keys(data))('%s is required', field =>
    expectDenial(
      getDocument(path).set(
        Object.fromEntries(Object.entries(data).filter(([name]) => name !== field)),
      ),
    ),
  );

  test('a repeated revision is rejected', async () => {
    await getDocument(path).set(data);

    await expectDenial(getDocument(path).set(data));
  });
}

describe.each(Object.entries(VALID_RECORDS))('a document in %s', (collectionName, record) => {
  const path = `/${collectionName}/${record.id}`;
  const data = toDocumentData(record, 1);

  testOwnership(path, data);
  testSchema(path, data);

  test('the owner lists it', async () => {
    await getDocument(path).set(data);

    expect((await getDocument(path).parent.get()).size).toBe(1);
  });

  test.each(OUT_OF_RANGE_FIELDS[collectionName])('out-of-range case %# is rejected', fields =>
    expectDenial(getDocument(path).set({ ...data, ...fields })),
  );

  test('an id that is not a UUID is rejected', () =>
    expectDenial(getDocument(`/${collectionName}/first`).set(data)));
});

describe('the head document', () => {
  const head = { revision: 1, generationId: randomUUID() };

  testOwnership('', head);
  testSchema('', head);

  test('cannot start above revision 1', () =>
    expectDenial(getDocument('').set({ ...head, revision: 2 })));

  test.each([
    ['skip a revision', { revision: 3 }],
    ['change its generation', { revision: 2, generationId: randomUUID() }],
  ])('cannot %s', async (_title, fields) => {
    await getDocument('').set(head);

    await expectDenial(getDocument('').set({ ...head, ...fields }));
  });
});

test('the owner cannot write an unknown subcollection', () =>
  expectDenial(getDocument(`/plans/${randomUUID()}`).set(toDocumentData(buildAccount(), 1))));

test('a user cannot write an unknown top-level collection', () =>
  expectDenial(clients.owner.firestore().doc(`roles/${ownerId}`).set({ role: 'admin' })));
