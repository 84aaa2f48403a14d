import fc from 'fast-check';
import { format } from 'node:util';

fc.configureGlobal({ seed: 20270109 });

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));
});

afterEach(() => {
  if (consoleErrors.length > 0) {
    throw new Error(`console.error was called:\n${consoleErrors[0]}`);
  }
});
