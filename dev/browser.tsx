import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { FONTS } from '../src/constants/textStyles';
import { appState } from '../src/services/device/appState';
import { clock } from '../src/services/device/clock';
import type { Services } from '../src/services/types';
import { createEmulatorBackend } from './emulatorBackend';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewSafeArea } from './PreviewSafeArea';
import { buildSeedRecords } from './samples/seeds';
import { seedEmptyStore } from './samples/seedEmptyStore';
import { createStandIns } from './standIns';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const deviceName = parameters.get('device') ?? 'default';
  const services: Services = {
    ...createStandIns(deviceName),
    keyValueStore: createAsyncStorage(`checkleaf-${deviceName}`),
    appState,
    clock,
    DatePicker: PreviewDatePicker,
    backend: createEmulatorBackend(deviceName, app =>
      initializeAuth(app, { persistence: browserLocalPersistence }),
    ),
  };

  const seedName = parameters.get('seed') ?? 'household';
  if (seedName !== 'none') {
    const rowCount = Number(parameters.get('rowCount') ?? 10_000);
    await seedEmptyStore(services.keyValueStore, () => buildSeedRecords(seedName, rowCount));
  }

  await Promise.all(
    Object.values(FONTS).map(async family => {
      document.fonts.add(await new FontFace(family, `url(/fonts/${family}.ttf)`).load());
    }),
  );
  document.body.classList.toggle('keyboard', parameters.has('keyboard'));
  document.body.style.setProperty('--keyboard-height', `${parameters.get('keyboard') ?? 0}px`);
  // On a phone, pressing a button does not take the focus from a text input.
  document.addEventListener('mousedown', event => {
    if ((event.target as Element).closest('button, [role=checkbox], [role=radio]')) {
      event.preventDefault();
    }
  });

  createRoot(document.getElementById('root')!).render(
    <PreviewSafeArea>
      <App services={services} />
    </PreviewSafeArea>,
  );
}

startPreview();
