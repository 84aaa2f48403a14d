import { AppState } from 'react-native';
import type { Services } from '../types';

export const appState: Services['appState'] = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' || status === 'inactive' || status === 'background') {
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
