import type { AppThunk } from '../types';

export function loadPasscode(): AppThunk<Promise<void>> {
  return async () => {};
}
