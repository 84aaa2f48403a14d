import { BackHandler } from 'react-native';
import { backButton } from './backButton';

function subscribeToBackButton() {
  const handler = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = backButton.subscribe(handler);
  return { handler, remove, unsubscribe, pressBack: addEventListener.mock.lastCall[1] };
}

test('calls the handler on a press', () => {
  const { handler, pressBack } = subscribeToBackButton();

  pressBack();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('consumes the press so that older handlers do not run', () => {
  const { pressBack } = subscribeToBackButton();

  expect(pressBack()).toBe(true);
});

test('removes the native subscription on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToBackButton();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
