import { screen } from '@testing-library/react-native';
import { toCalculatorKeyLabels } from '../../../tests/helpers/calculatorKeys';
import {
  getLabels,
  openScreen,
  pressButtons,
  renderApp,
  restartApp,
} from '../../../tests/helpers/renderApp';

const pressKeys = keys => pressButtons(...toCalculatorKeyLabels(keys));
const getTapeLines = () => getLabels(/ = /).reverse();

async function renderCalculator(keys) {
  const services = await renderApp();
  await openScreen('Calculator');
  await pressKeys(keys);
  return services;
}

test('acceptance 12: 200 − 15% is 170.00', async () => {
  await renderCalculator('200−15%=');

  expect(getTapeLines()).toEqual(['200 − 15% = 170.00']);
});

test('shows a live result while typing', async () => {
  await renderCalculator('6×7+');

  expect(screen.getByLabelText('Result, 42.00')).toBeVisible();
});

test('a line that starts with an operator continues from the last result', async () => {
  await renderCalculator('9=−4=');

  expect(getTapeLines()[1]).toBe('9.00 − 4 = 5.00');
});

test('pressing a line inserts its result', async () => {
  await renderCalculator('9=2×');

  await pressButtons('9 = 9.00');

  expect(screen.getByLabelText('Result, 18.00')).toBeVisible();
});

test('division by zero shows "Error"', async () => {
  await renderCalculator('5÷0=');

  expect(screen.getByText('Error')).toBeVisible();
});

test('a line with an error can be corrected', async () => {
  await renderCalculator('5÷0=');

  await pressButtons('Backspace', '2', 'Equals');

  expect(getTapeLines()).toEqual(['5 ÷ 2 = 2.50']);
});

test('Clear keeps the tape while the current line has text', async () => {
  await renderCalculator('1=2');

  await pressButtons('Clear');

  expect(getTapeLines()).toEqual(['1 = 1.00']);
});

test('Clear empties the tape when the current line is empty', async () => {
  await renderCalculator('1=');

  await pressButtons('Clear');

  expect(getTapeLines()).toEqual([]);
});

test('the toast restores a cleared tape', async () => {
  await renderCalculator('1=');

  await pressButtons('Clear', 'Undo: Tape cleared');

  expect(getTapeLines()).toEqual(['1 = 1.00']);
});

test('copies the result without grouping', async () => {
  const { clipboard } = await renderCalculator('1234=');

  await pressButtons('Copy result');

  expect(clipboard.text).toBe('1234.00');
});

test('the tape survives a restart', async () => {
  const services = await renderCalculator('1=');

  await restartApp(services);
  await openScreen('Calculator');

  expect(getTapeLines()).toEqual(['1 = 1.00']);
});
