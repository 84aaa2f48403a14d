import fc from 'fast-check';
import {
  performAction,
  readRegister,
  registerActionArbitrary,
} from '../../../tests/helpers/registerActions';
import { createRegisterStore, flushPromises, launchStore } from '../../../tests/helpers/testStore';
import { openRegister } from '../slices/register';

/** The reference model is a plain array with no positions. */
function applyToModel(model, action) {
  const index = action.rowIndex % model.length;
  const row = model[index];
  if (!row || action.type === 'insert') {
    const insertIndex = row
      ? { end: model.length, above: index, below: index + 1 }[action.location]
      : 0;
    model.splice(insertIndex, 0, {
      description: action.description,
      netAmount: -action.cents,
      flag: '',
    });
  } else if (action.type === 'move') {
    model.splice(action.targetIndex % model.length, 0, ...model.splice(index, 1));
  } else if (action.type === 'setAmount') {
    row.netAmount = action.column === 'deposit' ? action.cents : -action.cents;
  } else if (action.type === 'setDescription') {
    row.description = action.description;
  } else if (action.type === 'toggle') {
    row.flag = row.flag === action.flag ? '' : action.flag;
  } else {
    model.splice(index, 1);
  }
}

function addBalances(model) {
  return model.map((row, index) => {
    const clearedRows = model.slice(0, index + 1).filter(({ flag }) => flag !== 'pending');
    const balance = clearedRows.reduce((sum, { netAmount }) => sum + netAmount, 100_00);
    return { ...row, balance: row.flag === 'pending' ? null : balance };
  });
}

async function expectModelEquivalence(positions, actions, checkInterval = 1) {
  const context = await createRegisterStore(
    positions.map((position, index) => ({ position, description: `Initial ${index}` })),
  );
  let { store } = context;
  const model = readRegister(store);

  for (const [actionIndex, action] of [...actions, 'restart'].entries()) {
    if (action === 'restart') {
      await flushPromises();
      store = await launchStore(context.services);
      store.dispatch(openRegister(context.account.id));
    } else {
      performAction(store, action);
      applyToModel(model, action);
    }
    if (action === 'restart' || actionIndex % checkInterval === 0) {
      expect(readRegister(store)).toEqual(addBalances(model));
    }
  }
}

const actionsArbitrary = fc.array(
  fc.oneof({ arbitrary: registerActionArbitrary, weight: 12 }, fc.constant('restart')),
  { maxLength: 80, size: 'max' },
);

test('equals the reference model after random actions and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, actions => expectModelEquivalence([], actions)),
  );
});

test('equals the reference model when rows start at equal or adjacent positions', async () => {
  const positionsArbitrary = fc.array(fc.integer({ min: -2, max: 2 }), {
    minLength: 4,
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(positionsArbitrary, actionsArbitrary, (positions, actions) =>
      expectModelEquivalence(positions, actions),
    ),
  );
});

test.each([
  ['at one index', () => 1],
  ['above row 1', () => 0],
  ['above one row', insertIndex => insertIndex + 1],
])('equals the reference model after 1,000 inserts %s', async (_title, getRowIndex) => {
  const actions = Array.from({ length: 1000 }, (_, insertIndex) => ({
    type: 'insert',
    location: 'above',
    rowIndex: getRowIndex(insertIndex),
    description: `Payee ${insertIndex}`,
    cents: insertIndex + 1,
  }));

  await expectModelEquivalence([0, 2 ** 20, 2 ** 21], actions, 100);
});
