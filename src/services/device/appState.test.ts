import { AppState } from 'react-native';
import { appState } from './appState';

function subscribeToAppState() {
  const listener = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = appState.subscribe(listener);
  return { listener, remove, unsubscribe, emitStatus: addEventListener.mock.lastCall[1] };
}

test.each(['active', 'inactive', 'background'])('reports the %s state', status => {
  const { listener, emitStatus } = subscribeToAppState();

  emitStatus(status);

  expect(listener.mock.calls).toEqual([[status]]);
});

test.each(['unknown', 'extension'])('ignores the %s state', status => {
  const { listener, emitStatus } = subscribeToAppState();

  emitStatus(status);

  expect(listener).not.toHaveBeenCalled();
});

test('removes the native subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToAppState();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
