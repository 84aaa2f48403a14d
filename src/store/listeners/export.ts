import type { AppStartListening } from '../types';

export function registerExportListeners(_startListening: AppStartListening): void {}
