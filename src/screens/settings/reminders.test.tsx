import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBill } from '../../../dev/samples/builders';
import {
  advanceTime,
  emitAppStates,
  fillField,
  getButton,
  openScreen,
  pressButtons,
  renderApp,
  restartApp,
} from '../../../tests/helpers/renderApp';

const bill = buildBill({ nextDueDate: '2027-03-15', recurrence: 'none' });
const getTitles = ({ notifications }) => notifications.scheduled.map(({ title }) => title);

async function renderSettings() {
  const services = await renderApp({ bills: [bill] });
  await openScreen('Settings');
  return services;
}

async function switchReminders(isEnabled) {
  fireEvent(screen.getByRole('switch', { name: 'Reminders' }), 'valueChange', isEnabled);
  await advanceTime(0);
}

test('schedules reminders at launch', async () => {
  const services = await renderApp({ bills: [bill] });

  expect(getTitles(services)).toEqual([
    'City Power is due on Mon, Mar 15',
    'City Power is due today',
    'City Power was due yesterday',
  ]);
});

test('cancels the reminders of a paid bill', async () => {
  const services = await renderApp({ bills: [bill] });
  await openScreen('Bills');

  await pressButtons(/^City Power/, 'Record payment', 'Save payment');

  expect(getTitles(services)).toEqual([]);
});

test('cancels every reminder when the switch is off', async () => {
  const services = await renderSettings();

  await switchReminders(false);

  expect(getTitles(services)).toEqual([]);
});

test('reschedules when the due-soon window changes', async () => {
  const { notifications } = await renderSettings();

  await pressButtons('More days');

  expect(new Date(notifications.scheduled[0].fireAt)).toEqual(new Date(2027, 2, 11, 9));
});

test('the due-soon window stops at one day', async () => {
  await renderSettings();

  await pressButtons('Fewer days', 'Fewer days');

  expect(getButton('Fewer days')).toBeDisabled();
});

test('names no payee or amount once a passcode is set', async () => {
  const { notifications } = await renderSettings();

  await pressButtons(/^Set passcode/, ...'1234', 'Continue', ...'1234');

  expect(notifications.scheduled[1]).toMatchObject({
    title: 'A bill is due today',
    body: 'Open Checkleaf to see it.',
  });
});

test('asks for permission only when the first bill is saved', async () => {
  const { notifications } = await renderApp();
  const requestPermission = jest.spyOn(notifications, 'requestPermission');
  await openScreen('Bills');

  for (const payee of ['First', 'Second']) {
    await pressButtons('Add bill');
    await fillField('Payee', payee);
    await fillField('Amount due', '5');
    await pressButtons('Save');
  }

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('shows a refused permission', async () => {
  const { notifications } = await renderSettings();
  notifications.isPermitted = false;

  await switchReminders(true);

  expect(screen.getByText('Notifications are turned off for Checkleaf.')).toBeVisible();
});

test('shows a scheduling failure', async () => {
  const services = await renderSettings();
  jest
    .spyOn(services.notifications, 'replaceScheduled')
    .mockRejectedValue(new Error('alarm limit'));

  await emitAppStates(services, 'active');

  expect(screen.getByText('Reminders couldn’t be scheduled.')).toBeVisible();
});

test('pressing a reminder opens its bill', async () => {
  const { notifications } = await renderApp({ bills: [bill] });

  act(() => notifications.presses.emitEvent(bill.id));

  expect(screen.getByRole('heading', { name: 'City Power' })).toBeVisible();
});

test('names no payee while the keychain cannot be read', async () => {
  const services = await renderApp({ bills: [bill] });
  jest.spyOn(services.keychain, 'getSecret').mockRejectedValue(new Error('keystore error'));

  await restartApp(services);

  expect(getTitles(services)[1]).toBe('A bill is due today');
});
