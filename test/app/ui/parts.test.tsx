import { fireEvent, screen } from '@testing-library/react-native';
import {
  ConfirmDialog,
  LaunchView,
  ListFrame,
  PagedList,
  SelectField,
  Text,
} from '@ui';
import { renderUi } from '../support/renderUi';

// FlashList settles on a later frame, which would outlive the test.
jest.useFakeTimers();

it('names the product at launch', () => {
  renderUi(<LaunchView />);
  expect(screen.getByRole('heading', { name: 'Serialwright' })).toBeTruthy();
});

it.each([
  ['loading', [], 'Loading…'],
  ['offline', [], 'You are offline'],
  ['error', [], 'Could not load this'],
  ['offline', ['SN-001'], 'SN-001'],
  ['error', ['SN-001'], 'SN-001'],
])('never calls a list empty while %s with %j', (phase, items, words) => {
  renderUi(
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
  renderUi(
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
  renderUi(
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
