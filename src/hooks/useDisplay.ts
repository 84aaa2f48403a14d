import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Display {
  /** The window width inside the safe area. */
  safeWidth: number;
  /** The width of a card: `safeWidth` less the margins, up to the maximum. */
  contentWidth: number;
  /** True on a phone in landscape. */
  isShortWindow: boolean;
  fontScale: number;
  /** 0 under Reduce Motion. */
  animationDurationMs: number;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  return useRequiredContext(DisplayContext, 'DisplayContext');
}
