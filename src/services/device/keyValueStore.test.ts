import { keyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));

test('opens the database that installed apps already use', () => {
  expect(keyValueStore).toEqual({ databaseName: 'checkleaf' });
});
