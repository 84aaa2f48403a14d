import { screen } from '@testing-library/react-native';
import { buildAccount, buildRows } from '../../../dev/samples/builders';
import { openScreen, pressButtons, renderApp, restartApp } from '../../../tests/helpers/renderApp';

const account = buildAccount();
const RECORDS = {
  accounts: [account],
  transactions: buildRows(account, [{ description: 'Rent, May' }]),
};

async function renderExport(records) {
  const services = await renderApp(records);
  await openScreen('Settings');
  await pressButtons(/^Export CSV/);
  return services;
}

test('acceptance 10: shares a file with a header and a quoted comma', async () => {
  const { fileSharing } = await renderExport(RECORDS);

  await pressButtons(/^Accounts, /);

  expect(fileSharing.sharedFiles).toEqual([
    {
      fileName: 'checkleaf-accounts-2027-01-09.csv',
      content: expect.stringMatching(/^\uFEFFRecord,Account,.*,"Rent, May",/s),
    },
  ]);
});

test('says when there is nothing to export', async () => {
  await renderExport({});

  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});

test('shows progress until the file is shared', async () => {
  const { fileSharing } = await renderExport(RECORDS);
  jest.spyOn(fileSharing, 'shareCsvFile').mockReturnValue(new Promise(() => {}));

  await pressButtons(/^All, /);

  expect(screen.getByRole('progressbar', { name: 'Preparing your file…' })).toBeVisible();
});

test('says why an export failed', async () => {
  const { fileSharing } = await renderExport(RECORDS);
  jest.spyOn(fileSharing, 'shareCsvFile').mockRejectedValue(new Error('No space left'));

  await pressButtons(/^All, /);

  expect(screen.getByText('The file couldn’t be exported: No space left')).toBeVisible();
});

test('deletes the exported file at the next launch', async () => {
  const services = await renderExport(RECORDS);
  await pressButtons(/^All, /);

  await restartApp(services);

  expect(services.fileSharing.sharedFiles).toEqual([]);
});
