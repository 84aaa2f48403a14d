import { toCalculatorKeyLabels } from '../helpers/calculatorKeys';
import { defineScenario } from './defineScenario';

defineScenario('charts', '', async (app, captureState) => {
  await app.openScreen('Charts');
  await app
    .getButton(/Closing balance/)
    .nth(4)
    .click();
  await captureState('charts-month');
  for (const unit of ['Day', 'Week', 'Year']) {
    await app.chooseSegment(unit);
    await captureState(`charts-${unit.toLowerCase()}`);
  }
  await app.chooseSegment('Month');
  await app.chooseOption('Account', 'Rainy day');
  await captureState('charts-large-balance');
  await app.chooseOption('Account', 'Travel card');
  await captureState('charts-negative-balance');
  await app.chooseSegment('Bills');
  await captureState('charts-bills');
});

defineScenario('calculator', 'seed=none', async (app, captureState) => {
  await app.openScreen('Charts');
  await captureState('charts-empty');
  await app.openScreen('Calculator');
  await captureState('calculator-empty');
  await app.pressButtons(...toCalculatorKeyLabels('120×15%=(86.12+45.20)÷2=200−15%=+8.25%'));
  await captureState('calculator-tape');
  await app.pressButtons(...toCalculatorKeyLabels('÷0='));
  await captureState('calculator-error');
  await app.pressButtons('Clear', 'Clear');
  await captureState('calculator-cleared');
});
