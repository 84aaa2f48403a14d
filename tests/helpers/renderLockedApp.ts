import { buildAccount, buildBill, buildRows } from '../../dev/samples/builders';
import { savePasscodeHash } from '../../src/services/passcodeHash';
import { createFakeServices } from './fakeServices';
import { emitAppStates, pressButtons, renderApp } from './renderApp';

const account = buildAccount();
export const bill = buildBill();

export async function renderLockedApp() {
  const { keychain } = createFakeServices();
  await savePasscodeHash(keychain, '1234');
  return renderApp(
    { accounts: [account], transactions: buildRows(account, [{}]), bills: [bill] },
    { keychain },
  );
}

export async function renderUnlockedApp() {
  const services = await renderLockedApp();
  await pressButtons(...'1234');
  return services;
}

export const suspendAndResumeApp = services => emitAppStates(services, 'background', 'active');
