const KEY_LABELS: Record<string, string> = {
  '(': 'Open parenthesis',
  ')': 'Close parenthesis',
  '%': 'Percent',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  '.': 'Decimal point',
  '=': 'Equals',
};

export function toCalculatorKeyLabels(keys: string) {
  return [...keys].map(key => KEY_LABELS[key] ?? key);
}
