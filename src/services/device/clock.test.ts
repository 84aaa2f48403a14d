import { clock } from './clock';

afterEach(() => jest.useRealTimers());

test('returns the system time in epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_123 });

  expect(clock.getCurrentTime()).toBe(1_800_000_000_123);
});
