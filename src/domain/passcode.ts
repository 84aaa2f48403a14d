export const PASSCODE_LENGTHS = { minimum: 4, maximum: 6 };
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30_000;
