import { addTapeLine, calculatorSlice } from './calculator';

test('keeps the last 500 lines', () => {
  const lines = Array.from({ length: 502 }, (_, index) => ({
    id: String(index),
    expression: '1',
    result: 1_00,
  }));

  const state = lines.map(line => addTapeLine(line)).reduce(calculatorSlice.reducer, undefined);

  expect(state.lines).toEqual(lines.slice(2));
});
