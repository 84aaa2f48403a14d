jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function subscribeToConnectivity() {
  jest.resetModules();
  const NetInfo = require('@react-native-community/netinfo');
  const listener = jest.fn();
  const remove = jest.fn();
  NetInfo.addEventListener.mockReturnValue(remove);
  const unsubscribe = require('./connectivity').connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  const [configuration] = NetInfo.configure.mock.lastCall;
  return { configuration, emitState, listener, remove, unsubscribe };
}

test('disables reachability requests', () => {
  const { configuration } = subscribeToConnectivity();

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports the first state and then only changes', () => {
  const { emitState, listener } = subscribeToConnectivity();

  [false, false, true, true, false].forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

test('reports an unknown state as connected', () => {
  const { emitState, listener } = subscribeToConnectivity();

  emitState({ isConnected: null });

  expect(listener.mock.calls).toEqual([[true]]);
});

test('removes the native subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToConnectivity();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
