import type { AppStartListening } from '../types';

export function registerReminderListeners(_startListening: AppStartListening): void {}
