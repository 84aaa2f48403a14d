import { useEffect } from 'react';
import type { AppState } from '../services/types';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

export function useAppStateChange(onChange: (appState: AppState) => void): void {
  const { appState } = useServices();
  const handleChange = useStableCallback(onChange);
  useEffect(() => appState.subscribe(handleChange), [appState, handleChange]);
}
