import { screen } from '@testing-library/react-native';
import {
  fillField,
  getButton,
  getLabels,
  pressButtons,
  pressByRole,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { renderRegister } from '../../../tests/helpers/renderRegister';

describe('search', () => {
  async function searchFor(query) {
    await renderRegister([
      { description: 'Rent', deduction: 60_00 },
      { description: 'Blue Door Café', deduction: 12_40 },
    ]);
    await pressButtons('Search');
    await fillField('Search', query);
  }

  test('a result keeps its row number and balance', async () => {
    await searchFor('cafe');

    expect(getLabels(/^Row \d, /)).toEqual(['Row 2, Jan 4, Blue Door Café, −12.40, balance 27.60']);
  });

  test('pressing a result selects it in the full register', async () => {
    await searchFor('12.40');

    await pressButtons(/^Row 2, /);

    expect(getButton('Select row 2')).toBeSelected();
  });

  test('says when no row matches', async () => {
    await searchFor('zebra');

    expect(screen.getByText('No rows match')).toBeVisible();
  });
});

describe('statement matching', () => {
  /** The opening balance is chosen so that the reconciled total is 500.00. */
  async function matchStatement(endingBalance, rows) {
    const reconciledNet = rows
      .filter(row => row.reconciled)
      .reduce((sum, { deposit = 0, deduction = 0 }) => sum + deposit - deduction, 0);
    const { services } = await renderRegister(rows, { openingBalance: 500_00 - reconciledNet });
    await pressButtons('Reconciled, 500.00');
    await fillField('Statement ending balance', endingBalance);
    await pressButtons('Start matching');
    return services;
  }

  test.each([
    ['487.60', { deduction: 12_40 }, 'would close the gap'],
    ['512.40', { deduction: 12_40, reconciled: true }, 'may not be on this statement'],
    ['487.60', { deposit: 6_20, reconciled: true }, 'may be in the wrong column'],
  ])('with %s and %j, says that the row %s', async (endingBalance, row, expectedHint) => {
    await matchStatement(endingBalance, [{ description: 'Cafe', ...row }]);

    expect(getButton(`12.40 away from your statement. Row 1, Cafe, ${expectedHint}`)).toBeVisible();
  });

  test('one tap selects the last row that would close the gap', async () => {
    await matchStatement('487.60', [
      { deduction: 12_40 },
      { deduction: 12_40 },
      { deduction: 1_00 },
    ]);

    await pressButtons(/would close the gap/);

    expect(getButton('Select row 2')).toBeSelected();
  });

  test('reports a match once the row is reconciled', async () => {
    await matchStatement('487.60', [{ deduction: 12_40 }]);

    await pressByRole('checkbox', 'Row 1 reconciled');

    expect(screen.getByText('Matches your statement')).toBeVisible();
  });

  test('resumes after a restart', async () => {
    const services = await matchStatement('487.60', []);

    await restartApp(services);
    await pressButtons(/^Checking, /);

    expect(screen.getByText('12.40 away from your statement')).toBeVisible();
  });

  test('treats the balance of a credit card statement as owed', async () => {
    await renderRegister([{ deduction: 25_00, reconciled: true }], {
      type: 'creditCard',
      openingBalance: -350_00,
    });
    await pressButtons('More options', /^Match a statement/);
    await fillField('Statement ending balance', '375');

    await pressButtons('Start matching');

    expect(screen.getByText('Matches your statement')).toBeVisible();
  });
});
