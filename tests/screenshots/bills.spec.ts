import { defineScenario } from './defineScenario';

defineScenario('bills', '', async (app, captureState) => {
  await app.openScreen('Bills');
  await captureState('bills-list');
  await app.getButton(/Paid$/).scrollIntoViewIfNeeded();
  await captureState('bills-list-paid');
  await app.pressButtons(/Paid$/);
  await captureState('bills-detail-paid');
  await app.pressButtons('Back', /^City Power/);
  await captureState('bills-detail');
  await app
    .getButton(/^Delete payment of/)
    .first()
    .click();
  await captureState('bills-delete-payment-prompt');
  await app.pressButtons('Cancel', 'Edit bill');
  await captureState('bills-form');
  await app.pressButtons('Delete bill');
  await captureState('bills-delete-prompt');
  await app.pressButtons('Cancel', 'Close', 'Record payment');
  await captureState('bills-payment');
  await app.getField('Amount').fill('100');
  await app.chooseOption('Deduct from account', 'Travel card');
  await captureState('bills-payment-partial');
  await app.getField('Amount').fill('0');
  await app.pressButtons('Save payment');
  await captureState('bills-payment-error');
});

defineScenario('first bill', 'seed=none', async (app, captureState) => {
  await app.openScreen('Calendar');
  await captureState('bills-calendar-empty');
  await app.openScreen('Bills');
  await captureState('bills-empty');
  await app.pressButtons('Add bill', 'Save');
  await captureState('bills-form-errors');
  await app.getField('Payee').fill('City Power');
  await app.getField('Amount due').fill('128.75');
  await app.pressButtons('Save', /^City Power/);
  await captureState('bills-detail-no-payments');
});

defineScenario('calendar', '', async (app, captureState) => {
  await app.openScreen('Calendar');
  await app.getButton(/Northline Internet/).click();
  await captureState('bills-calendar');
  await app.pressButtons('Previous month');
  await captureState('bills-calendar-past');
});
