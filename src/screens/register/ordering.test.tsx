import { screen } from '@testing-library/react-native';
import {
  fillField,
  getButton,
  holdButton,
  pressButtons,
  pressByRole,
} from '../../../tests/helpers/renderApp';
import { getColumn, renderRegister } from '../../../tests/helpers/renderRegister';

const ROWS = [
  { description: 'A', date: '2027-01-01', deduction: 30_00 },
  { description: 'B', date: '2027-01-02', deposit: 50_00 },
  { description: 'C', date: '2027-01-03', deduction: 5_00 },
];

beforeEach(() => renderRegister(ROWS));

async function moveLastRowTo(rowNumber) {
  await pressButtons('Select row 3', 'More options', /^Move to row/);
  await fillField('New row number', rowNumber);
  await pressButtons('Move');
}

test('acceptance 4: a row moved up takes the earlier number and a new balance', async () => {
  await pressButtons('Select row 2', 'Move up');

  expect(getColumn('description')).toEqual(['B', 'A', 'C']);
  expect(getColumn('balance')).toEqual(['150.00', '120.00', '115.00']);
});

test('acceptance 5: "Insert above" adds an empty row with the date of the selected row', async () => {
  await pressButtons('Select row 2', 'Insert above');

  expect(screen.getByLabelText('Row 2 description')).toHaveDisplayValue('');
  expect(getColumn('date')).toEqual(['Jan 1', 'Jan 2', 'Jan 2', 'Jan 3']);
});

test('"Insert below" adds a row after the selected row', async () => {
  await pressButtons('Select row 1', 'Insert below', 'Done');

  expect(getColumn('description')).toEqual(['A', 'empty', 'B', 'C']);
});

test('"Insert at end" adds a row dated today', async () => {
  await pressButtons('Select row 1', 'Insert at end');

  expect(getColumn('date')[3]).toBe('Jan 9');
});

test('the buttons that need a selection are disabled without one', () => {
  for (const name of ['Insert above', 'Insert below', 'Move up', 'Move down', 'Delete row']) {
    expect(getButton(name)).toBeDisabled();
  }
});

test.each([
  ['Move up', 'Select row 1'],
  ['Move down', 'Select row 3'],
])('"%s" is disabled after "%s"', async (name, selection) => {
  await pressButtons(selection);

  expect(getButton(name)).toBeDisabled();
});

test('a moved row stays selected', async () => {
  await pressButtons(/^Row 1 balance/, 'Move down');

  expect(getButton('Select row 2')).toBeSelected();
});

test('holding "Move up" repeats', async () => {
  await pressButtons('Select row 3');

  await holdButton('Move up', 1000);

  expect(getColumn('description')).toEqual(['C', 'A', 'B']);
});

test('one Undo reverts a held move', async () => {
  await pressButtons('Select row 1');
  await holdButton('Move down', 1000);

  await pressButtons('Undo');

  expect(getColumn('description')).toEqual(['A', 'B', 'C']);
});

test('"Move to row…" moves a row in one step', async () => {
  await moveLastRowTo(' #1');

  expect(getColumn('balance')).toEqual(['95.00', '65.00', '115.00']);
});

test.each(['0', '4', '1.5', ''])('"Move to row…" names the range for "%s"', async rowNumber => {
  await moveLastRowTo(rowNumber);

  expect(screen.getByText('Enter a row number from 1 to 3.')).toBeOnTheScreen();
});

test('a deleted row leaves the balances', async () => {
  await pressButtons('Select row 2', 'Delete row');

  expect(getColumn('balance')).toEqual(['70.00', '65.00']);
});

test('the toast undoes a deletion', async () => {
  await pressButtons('Select row 2', 'Delete row');

  await pressButtons('Undo: Row 2 deleted');

  expect(getColumn('description')).toEqual(['A', 'B', 'C']);
});

test('the Undo toast closes after a later action', async () => {
  await pressButtons('Select row 2', 'Delete row');

  await pressByRole('checkbox', 'Row 1 pending');

  expect(screen.queryByText('Row 2 deleted')).toBeNull();
});
