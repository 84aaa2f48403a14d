import { FirebaseError } from 'firebase/app';
import { sendRequest } from './sendRequest';

test('rejects as offline after 15 seconds', async () => {
  jest.useFakeTimers();
  const handleRejection = jest.fn();
  sendRequest(new Promise(() => {})).catch(handleRejection);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleRejection).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});

test.each([
  ['unknown', 'offline'],
  ['resource-exhausted', 'quotaExceeded'],
  ['auth/invalid-credential', 'invalidCredentials'],
  ['data-loss', 'unexpected'],
])('converts the Firebase error %s to %s', async (firebaseCode, code) => {
  await expect(
    sendRequest(Promise.reject(new FirebaseError(firebaseCode, ''))),
  ).rejects.toMatchObject({ code });
});
