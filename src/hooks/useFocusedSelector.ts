import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { RootState } from '../store/types';
import { useAppSelector } from './useAppStore';

/** Like `useAppSelector`, but keeps its last result while another screen covers this one. */
export function useFocusedSelector<Result extends object>(
  selector: (state: RootState) => Result,
): Result {
  const isFocused = useIsFocused();
  const resultRef = useRef<Result>(null);
  return useAppSelector(state => {
    if (isFocused || resultRef.current === null) {
      resultRef.current = selector(state);
    }
    return resultRef.current;
  });
}
