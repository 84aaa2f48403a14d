import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** `createSelector` with a cache of one result; the default cache retains old row arrays. */
export const createLruSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
