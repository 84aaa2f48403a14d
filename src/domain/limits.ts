import type { Cents, IsoDate } from '../types/records';

// firestore.rules enforces the same limits on the server.
export const MAX_AMOUNT: Cents = 999_999_999_99;
export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MIN_DATE: IsoDate = '1900-01-01';
export const MAX_DATE: IsoDate = '2199-12-31';
