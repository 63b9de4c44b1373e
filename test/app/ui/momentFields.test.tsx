import { fireEvent, screen } from '@testing-library/react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DateField, TimeField } from '@ui';
import { renderUi } from '../support/renderUi';

jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00') });

const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);
const openPicker = () =>
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
const confirmPicker = () =>
  fireEvent(getPicker(), 'confirm', getPicker().props.date);

test.each([
  ['2026-03-09', DateField],
  ['23:05', TimeField],
])('%s passes through the system picker unchanged', (value, MomentField) => {
  const onChange = jest.fn();
  renderUi(<MomentField label="When" value={value} onChange={onChange} />);

  openPicker();
  confirmPicker();

  expect(onChange).toHaveBeenCalledWith(value);
});

test.each([
  [{ min: '2027-02-01' }, '2027-02-01'],
  [{ max: '2026-12-24' }, '2026-12-24'],
])('an empty field with the limit %j confirms %s', (limit, expected) => {
  const onChange = jest.fn();
  renderUi(
    <DateField label="When" value={null} onChange={onChange} {...limit} />,
  );

  openPicker();
  confirmPicker();

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a render does not reset the open picker of an empty field', () => {
  renderUi(<DateField label="When" value={null} onChange={jest.fn()} />);
  openPicker();
  const initialDate = getPicker().props.date;

  jest.setSystemTime(Date.now() + 1000);
  screen.rerender(<DateField label="When" value={null} onChange={jest.fn()} />);

  expect(getPicker().props.date).toEqual(initialDate);
});
