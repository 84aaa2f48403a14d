import { defineScenario } from './defineScenario';

defineScenario('register editing', '', async (app, captureState) => {
  await app.openRegister('Everyday');
  await app
    .getButton(/^Select row/)
    .nth(-4)
    .click();
  await captureState('register-selected');
  await app.pressButtons('Insert at end');
  await app.page.keyboard.type('gro');
  await captureState('register-quickfill');
  await app.pressButtons(/^Quickfill Grocery Mart/);
  await captureState('register-amount');
  await app.page.keyboard.type('7,450');
  await app.pressButtons('Done');
  await captureState('register-amount-error');
  await app.getField(/deduction$/).fill('');
  await app.pressButtons('Done');
  await captureState('register-amount-restored');
  await app.pressButtons('Delete row');
  await captureState('register-undo-toast');
  await app.pressButtons('Insert at end');
  await app.page.keyboard.type('Check 1043, plumber');
  await app.pressButtons('Done', 'Back');
  await captureState('register-leave-prompt');
  await app.pressButtons('Keep editing');
  await captureState('register-draft');
  await app
    .getButton(/description, Maple Court Rent/)
    .last()
    .click();
  await captureState('register-reconciled-prompt');
  await app.pressButtons('Cancel', 'Notes');
  await captureState('register-notes');
});

defineScenario('register tools', '', async (app, captureState) => {
  await app.openRegister('Everyday');
  await app
    .getButton(/^Select row/)
    .nth(-2)
    .click();
  await app.pressButtons('More options');
  await captureState('register-menu');
  await app.pressButtons(/^Move to row/);
  await app.getField('New row number').fill('999');
  await app.pressButtons('Move');
  await captureState('register-move-error');
  await app.pressButtons('Cancel', 'Search');
  await captureState('register-search-start');
  await app.getField('Search').fill('zebra');
  await captureState('register-search-no-results');
  await app.getField('Search').fill('cafe');
  await app.page.keyboard.press('Enter');
  await captureState('register-search-results');
});

defineScenario('statement matching', 'seed=none', async (app, captureState) => {
  await app.addAccount('Savings', '100');
  await app.openRegister('Savings');
  await captureState('register-empty');
  await app.addRow('Maple Court Rent', '112.27');
  await app.addRow('Paycheck', '+2480.50');
  await app.addRow('Blue Door Cafe', '12.40');
  await app.pressButtons(/^Reconciled, /);
  await app.getField('Statement ending balance').fill('2,455.83');
  await captureState('register-statement-form');
  await app.pressButtons('Start matching');
  await captureState('register-statement-start');
  await app.getCheckbox('Row 1 reconciled').click();
  await app.getCheckbox('Row 2 reconciled').click();
  await captureState('register-statement-hint');
  await app.getCheckbox('Row 3 reconciled').click();
  await captureState('register-statement-matched');
});

defineScenario('large register', 'seed=large&rowCount=10000', async (app, captureState) => {
  await app.openRegister('Large');
  await captureState('register-large');
});
