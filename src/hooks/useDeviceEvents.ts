import { useEffect } from 'react';
import { setAppState, setConnectivity } from '../store/slices/app';
import { refreshToday } from '../store/thunks/startup';
import { useAppStateChange } from './useAppStateChange';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Mirrors the app state, the connectivity and the local date in the store. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const { clock, connectivity } = useServices();

  useAppStateChange(appState => {
    dispatch(refreshToday());
    dispatch(setAppState(appState));
  });

  // A recreated Android Activity becomes active before this hook subscribes again.
  useEffect(() => {
    dispatch(setAppState('active'));
  }, [dispatch]);

  useEffect(
    () => connectivity.subscribe(isConnected => dispatch(setConnectivity(isConnected))),
    [connectivity, dispatch],
  );

  // Checking on each minute boundary covers midnight and changes of the clock or time zone.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      dispatch(refreshToday());
      timer = setTimeout(scheduleRefresh, MINUTE_MS - (clock.getCurrentTime() % MINUTE_MS));
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}
