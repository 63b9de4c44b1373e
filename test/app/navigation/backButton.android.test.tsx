import { fireEvent, screen } from '@testing-library/react-native';
import { pressBackButton } from '../support/backButton';
import { ADMIN, renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function openPartForm() {
  await renderApp({ path: 'parts/form', user: ADMIN });
  await screen.findByLabelText('Name');
}

test('the back button leaves an unchanged form that a link opened', async () => {
  await openPartForm();

  await pressBackButton();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('the back button asks before it discards changes', async () => {
  await openPartForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Seal kit');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
