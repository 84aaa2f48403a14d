import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type SheetEdge = 'bottom' | 'left';

/** Shows a sheet and resolves to the value passed to `closeSheet`, or to null when dismissed. */
export type ShowSheet = <Result>(
  renderContent: (closeSheet: (result: Result | null) => void) => ReactNode,
  edge?: SheetEdge,
) => Promise<Result | null>;

export interface SheetControls {
  showSheet: ShowSheet;
  dismissSheet: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}
