import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Dialog } from '@ui';
import { renderUi } from '../support/renderUi';

jest.useFakeTimers();

const OpenDialog = props => (
  <Dialog visible title="Title" onClose={jest.fn()} {...props} />
);

const countHosts = () => ({
  modals: screen.UNSAFE_queryAllByType(Modal).length,
  overlays: screen.UNSAFE_queryAllByType(FullWindowOverlay).length,
});

test('a dialog inside another is an overlay', () => {
  renderUi(
    <OpenDialog>
      <OpenDialog />
    </OpenDialog>,
  );

  expect(countHosts()).toEqual({ modals: 1, overlays: 1 });
});

test('a dialog beside an open one is an overlay', () => {
  renderUi(
    <>
      <OpenDialog />
      <OpenDialog />
    </>,
  );

  expect(countHosts()).toEqual({ modals: 1, overlays: 1 });
});

test('a dialog that replaces another is a modal', () => {
  renderUi(<OpenDialog key="first" />);

  screen.rerender(<OpenDialog key="second" />);

  expect(countHosts()).toEqual({ modals: 1, overlays: 0 });
});

test('a topmost dialog is an overlay even when it is the only one', () => {
  renderUi(<OpenDialog topmost />);

  expect(countHosts()).toEqual({ modals: 0, overlays: 1 });
});
