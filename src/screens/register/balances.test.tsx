import { screen } from '@testing-library/react-native';
import {
  getButton,
  getLabels,
  pressButtons,
  pressByRole,
  queryButton,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { addRow, getColumn, renderRegister } from '../../../tests/helpers/renderRegister';
import { LIGHT_PALETTE } from '../../constants/colors';

const RECONCILED_ROWS = [{ description: 'Rent', reconciled: true }, {}];
const getCheckbox = name => screen.getByRole('checkbox', { name });

test('an empty register says how to start', async () => {
  await renderRegister();

  expect(screen.getByText('Tap + to add your first transaction')).toBeVisible();
});

test('acceptance 2: each new row shows its running balance', async () => {
  await renderRegister();

  await addRow('Groceries', 'deduction', '30.00');
  await addRow('Refund', 'deposit', '50.00');

  expect(getColumn('balance')).toEqual(['70.00', '120.00']);
});

test('acceptance 3: a pending row counts only in the total', async () => {
  await renderRegister([{ deduction: 30_00 }, { deposit: 50_00 }]);

  await pressByRole('checkbox', 'Row 1 pending');

  expect(getColumn('balance')).toEqual(['—', '150.00']);
  expect(getLabels(/^(Total|Cleared|Pending), /)).toEqual([
    'Total, 120.00',
    'Cleared, 150.00',
    'Pending, −30.00',
  ]);
});

test('rows survive a restart', async () => {
  const { services } = await renderRegister();
  await addRow('Groceries', 'deduction', '30');

  await restartApp(services);
  await pressButtons(/^Checking, /);

  expect(getColumn('balance')).toEqual(['70.00']);
});

test('the account list shows the new balance after going back', async () => {
  await renderRegister();
  await addRow('Groceries', 'deduction', '30');

  await pressButtons('Back');

  expect(getButton(/total 70.00/)).toBeVisible();
});

test('a negative balance is red', async () => {
  await renderRegister([{ deduction: 112_27 }, { deposit: 50_00 }]);

  expect(screen.getByText('−12.27')).toHaveStyle({ color: LIGHT_PALETTE.error });
});

test('a date more than six months away shows its year', async () => {
  await renderRegister([{ date: '2025-01-04' }, { date: '2026-07-09' }]);

  expect(getColumn('date')).toEqual(['1/4/25', 'Jul 9']);
});

test('reconciling a pending row clears its pending flag', async () => {
  await renderRegister([{ deduction: 40_00, pending: true }], { openingBalance: 200_00 });

  await pressByRole('checkbox', 'Row 1 reconciled');

  expect(getCheckbox('Row 1 pending')).not.toBeChecked();
  expect(getColumn('balance')).toEqual(['160.00']);
});

describe('a reconciled row', () => {
  test.each([
    ['Edit a reconciled row?', () => pressButtons(/^Row 1 deduction/)],
    ['Edit a reconciled row?', () => pressButtons(/^Row 1 date/)],
    ['Delete a reconciled row?', () => pressButtons('Select row 1', 'Delete row')],
    ['Mark a reconciled row pending?', () => pressByRole('checkbox', 'Row 1 pending')],
  ])('asks "%s"', async (expectedTitle, startChange) => {
    await renderRegister(RECONCILED_ROWS);

    await startChange();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('stays unchanged when the prompt is cancelled', async () => {
    await renderRegister(RECONCILED_ROWS);
    await pressByRole('checkbox', 'Row 1 pending');

    await pressButtons('Cancel');

    expect(getCheckbox('Row 1 reconciled')).toBeChecked();
  });

  test('asks once while it stays selected', async () => {
    await renderRegister(RECONCILED_ROWS);

    await pressButtons(/^Row 1 deduction/, 'Edit row', 'Done', /^Row 1 description/);

    expect(screen.getByLabelText('Row 1 description')).toHaveDisplayValue('Rent');
  });

  test('asks again after another row was selected', async () => {
    await renderRegister(RECONCILED_ROWS);

    await pressButtons(/^Row 1 deduction/, 'Edit row', 'Select row 2', /^Row 1 description/);

    expect(queryButton('Edit row')).toBeOnTheScreen();
  });

  test('is unreconciled without a prompt', async () => {
    await renderRegister(RECONCILED_ROWS);

    await pressByRole('checkbox', 'Row 1 reconciled');

    expect(getCheckbox('Row 1 reconciled')).not.toBeChecked();
  });

  test('moves without a prompt', async () => {
    await renderRegister(RECONCILED_ROWS);

    await pressButtons('Select row 1', 'Move down');

    expect(getColumn('description')).toEqual(['empty', 'Rent']);
  });
});
