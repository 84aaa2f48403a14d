import { createAction } from '@reduxjs/toolkit';
import type { StorageSnapshot } from '../services/storage/format';

/** Dispatched once at launch; each persisted slice takes its part of the snapshot. */
export const hydrateState = createAction<StorageSnapshot>('storage/hydrateState');
