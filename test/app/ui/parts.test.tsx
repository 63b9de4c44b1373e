import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createTranslator } from '@i18n/translator';
import {
  ConfirmDialog,
  DateField,
  LaunchView,
  ListFrame,
  PagedList,
  SelectField,
  Text,
  TimeField,
} from '@ui';

// FlashList settles on a later frame, which would outlive the test.
jest.useFakeTimers();

const insets = { top: 47, bottom: 34, left: 0, right: 0 };
const show = element =>
  render(
    <I18nextProvider i18n={createTranslator('en')}>
      <SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>
    </I18nextProvider>,
  );

it('names the product at launch', () => {
  show(<LaunchView />);
  expect(screen.getByRole('heading', { name: 'Serialwright' })).toBeTruthy();
});

it.each([
  ['loading', [], 'Loading…'],
  ['offline', [], 'You are offline'],
  ['error', [], 'Could not load this'],
  ['offline', ['SN-001'], 'SN-001'],
  ['error', ['SN-001'], 'SN-001'],
])('never calls a list empty while %s with %j', (phase, items, words) => {
  show(
    <ListFrame title="Machines" body="list">
      <PagedList
        list={{ phase, items }}
        keyOf={String}
        renderItem={item => <Text>{item}</Text>}
        empty={{ title: 'No machines' }}
      />
    </ListFrame>,
  );
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByText('No machines')).toBeNull();
});

it('ignores both buttons of a busy confirmation', () => {
  const answer = jest.fn();
  show(
    <ConfirmDialog
      visible
      busy
      title="Sure?"
      confirmLabel="Delete"
      onConfirm={answer}
      onClose={answer}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(answer).not.toHaveBeenCalled();
});

it('reports a selection and closes its dialog', () => {
  const onChange = jest.fn();
  show(
    <SelectField
      label="Customer"
      value={null}
      onChange={onChange}
      options={[{ value: 'c1', label: 'Nordpack' }]}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Customer: Choose' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Nordpack' }));
  expect(onChange).toHaveBeenCalledWith('c1');
  expect(screen.queryByRole('radio')).toBeNull();
});

it.each([
  ['2027-01-07', DateField],
  ['23:05', TimeField],
])('takes %s through the system picker unchanged', (value, MomentField) => {
  const onChange = jest.fn();
  show(<MomentField label="When" value={value} onChange={onChange} />);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'confirm', picker.props.date);
  expect(onChange).toHaveBeenCalledWith(value);
});
