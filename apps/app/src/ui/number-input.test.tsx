import { fireEvent, render, screen } from '@testing-library/react-native';
import { MoneyInput } from './money';
import { NumberInput } from './number-input';

test.each([
  ['7,5', 7500, NumberInput, { unit: { name: 'km', size: 1000 } }],
  ['82,25', 82.25, NumberInput, { unit: { name: 'kg', size: 1 } }],
  ['19,99', 1999, MoneyInput, { currency: 'EUR' }],
])('%s on a German keypad is stored as %d', (typed, stored, Input, props) => {
  const onChange = jest.fn();
  render(<Input label="Figure" value={null} onChange={onChange} {...props} />);
  expect(screen.getByLabelText('Figure')).toHaveProp('inputMode', 'decimal');
  fireEvent.changeText(screen.getByLabelText('Figure'), typed);
  expect(onChange).toHaveBeenLastCalledWith(stored);
});
