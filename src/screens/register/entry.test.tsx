import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitAppStates,
  fillField,
  getButton,
  holdButton,
  pickDate,
  pressAndroidBack,
  pressButtons,
  queryButton,
} from '../../../tests/helpers/renderApp';
import {
  addRow,
  getColumn,
  renderRegister,
  startDraft,
} from '../../../tests/helpers/renderRegister';

const ROWS = [
  { description: 'Grocery Mart', date: '2027-01-02', deduction: 45_20 },
  { description: 'Paycheck', date: '2027-01-05', deposit: 500_00 },
];

async function typeFirstDeduction(text) {
  const { services } = await renderRegister(ROWS);
  await pressButtons(/^Row 1 deduction/);
  await fillField('Row 1 deduction', text);
  return services;
}

describe('a valid cell', () => {
  test.each([
    ['Done', () => pressButtons('Done')],
    ['Previous', () => pressButtons('Previous')],
    ['a tap on another row', () => pressButtons('Select row 2')],
    ['blur', async () => fireEvent(screen.getByLabelText('Row 1 deduction'), 'blur')],
    ["Android's Back button", services => pressAndroidBack(services)],
    ['going to the background', services => emitAppStates(services, 'background')],
  ])('commits on %s', async (_title, leaveCell) => {
    const services = await typeFirstDeduction('7,45');

    await leaveCell(services);
    await advanceTime(100);

    expect(getColumn('balance')).toEqual(['92.55', '592.55']);
  });

  test('commits on leaving the screen', async () => {
    await typeFirstDeduction('7.45');

    await pressButtons('Back');

    expect(getButton(/total 592.55/)).toBeVisible();
  });
});

describe('an invalid cell', () => {
  test('keeps its text beside a message', async () => {
    await typeFirstDeduction('abc');

    await pressButtons('Select row 2');

    expect(screen.getByLabelText('Row 1 deduction')).toHaveDisplayValue('abc');
    expect(screen.getByText('Enter an amount like 45.20.')).toBeVisible();
  });

  test('leaves the stored amount unchanged when it is discarded', async () => {
    await typeFirstDeduction('7.450');

    await pressButtons('Back', 'Discard changes');

    expect(getButton(/total 554.80/)).toBeVisible();
  });

  test('names the length limit of a description', async () => {
    await renderRegister();
    await startDraft('x'.repeat(121));

    await pressButtons('Next');

    expect(screen.getByText('Use at most 120 characters. This is 1 over.')).toBeVisible();
  });
});

describe('amounts', () => {
  test('entering a deposit clears the deduction', async () => {
    await renderRegister(ROWS);
    await pressButtons(/^Row 1 deposit/);
    await fillField('Row 1 deposit', '5');

    await pressButtons('Done');

    expect(getColumn('deduction')).toEqual(['empty', 'empty']);
  });

  test('the switch moves an amount to the other column', async () => {
    await renderRegister(ROWS);

    await pressButtons(/^Row 1 deduction/, 'Switch to deposit', 'Done');

    expect(getColumn('deposit')).toEqual(['45.20', '500.00']);
  });

  test.each(['', '0'])(
    'replacing the only amount with "%s" restores it and points to Delete',
    async text => {
      await typeFirstDeduction(text);

      await pressButtons('Done');

      expect(getColumn('deduction')[0]).toBe('45.20');
      expect(screen.getByText(/To remove the row, tap Delete/)).toBeOnTheScreen();
    },
  );

  test('Next opens the deposit of a row that has one', async () => {
    await renderRegister(ROWS);

    await pressButtons(/^Row 2 description/, 'Next');

    expect(screen.getByLabelText('Row 2 deposit')).toHaveDisplayValue('500.00');
  });

  test('"Add another" saves the row and starts one below it', async () => {
    await typeFirstDeduction('5');

    await pressButtons('Add another');

    expect(getColumn('balance')).toEqual(['95.00', 'empty', '595.00']);
  });
});

test('changing a date does not move its row', async () => {
  await renderRegister(ROWS);
  await pressButtons(/^Row 1 date/);

  await pickDate('2027-01-08');

  expect(getColumn('date')).toEqual(['Jan 8', 'Jan 5']);
});

describe('a draft', () => {
  test('disappears when it is empty and another row is selected', async () => {
    await renderRegister(ROWS);

    await pressButtons('Insert at end', 'Select row 1');

    expect(queryButton('Select row 3')).toBeNull();
  });

  test.each(['Select row 1', 'Add another'])(
    'with a description asks for an amount after "%s"',
    async name => {
      await renderRegister(ROWS);
      await startDraft('Plumber');

      await pressButtons(name);

      expect(screen.getByText('Add an amount to save this row')).toBeVisible();
    },
  );

  test.each([
    ['Back', 'Discard your changes?'],
    ['Delete row', 'Discard this row?'],
  ])('with a description asks before "%s" discards it', async (name, expectedTitle) => {
    await renderRegister();
    await startDraft('Plumber');

    await pressButtons('Done', name);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('Quickfill', () => {
  test('acceptance 6: a suggestion fills the description and the last amount', async () => {
    await renderRegister();
    await addRow('Grocery Mart', 'deduction', '45.20');
    await startDraft('gro');

    await pressButtons('Quickfill Grocery Mart, −45.20', 'Done');

    expect(getColumn('description')).toEqual(['Grocery Mart', 'Grocery Mart']);
    expect(getColumn('deduction')).toEqual(['45.20', '45.20']);
  });

  test('fills a deposit in the deposit column', async () => {
    await renderRegister(ROWS);
    await startDraft('pay');

    await pressButtons(/^Quickfill Paycheck/, 'Done');

    expect(getColumn('deposit')[2]).toBe('500.00');
  });

  test('keeps an amount that the row already has', async () => {
    await renderRegister(ROWS);
    await pressButtons(/^Row 1 description/);
    await fillField('Row 1 description', 'pay');

    await pressButtons(/^Quickfill Paycheck/, 'Done');

    expect(getColumn('deduction')[0]).toBe('45.20');
  });

  test('removes a suggestion on a long press', async () => {
    await renderRegister(ROWS);
    await startDraft('gro');

    await holdButton(/^Quickfill Grocery Mart/);

    expect(queryButton(/^Quickfill/)).toBeNull();
  });
});
