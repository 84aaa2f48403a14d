import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as waitMs } from 'node:timers/promises';
import { AUTH_EMULATOR_URL, EMULATOR_OPTIONS, TEST_LOGIN } from './emulatorConfig';

const PREVIEW_PORT = '5173';
const POLL_INTERVAL_MS = 500;

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

/** Sends exactly one SIGINT to each process; a second one makes the emulators skip their cleanup. */
function stopProcesses(): void {
  if (!isStopping) {
    isStopping = true;
    runningProcesses.forEach(child => child.kill('SIGINT'));
  }
}

/** `onExit` runs if the process ends, or fails to start, before Ctrl-C. */
function startProcess(command: string, args: string[], onExit: () => void): ChildProcess {
  // A separate process group keeps the terminal's own SIGINT from reaching the child.
  const child = spawn(command, args, { detached: true, stdio: ['ignore', 'inherit', 'inherit'] });
  runningProcesses.add(child);
  child.on('error', error => console.error(error.message));
  child.on('close', () => {
    runningProcesses.delete(child);
    if (!isStopping) {
      onExit();
    }
  });
  return child;
}

async function createTestLogin(): Promise<boolean> {
  const url = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_OPTIONS.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(TEST_LOGIN),
  }).catch(() => null);
  return response?.ok ?? false;
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, stopProcesses);
  }
  const previewMessage = `Preview:    http://localhost:${PREVIEW_PORT}/frame.html`;
  console.log(previewMessage);

  startProcess('vite', ['--config', 'dev/vite.config.mts', '--port', PREVIEW_PORT], () => {
    process.exitCode = 1;
    stopProcesses();
  });
  startProcess('react-native', ['start', '--no-interactive'], () =>
    console.warn('Metro exited. The preview keeps running.'),
  );
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore', '--project', EMULATOR_OPTIONS.projectId],
    () => console.warn('The Firebase emulators exited. The app keeps running on local data.'),
  );

  while (runningProcesses.has(emulators) && !isStopping) {
    if (await createTestLogin()) {
      console.log(
        `\n${previewMessage}\nTest login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}\n`,
      );
      return;
    }
    await waitMs(POLL_INTERVAL_MS);
  }
}

main();
