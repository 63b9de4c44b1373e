import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { DetailFrame, Text } from '@ui';
import { Sidebar } from '../../../src/ui/frames/Sidebar';
import { SidePanel } from '../../../src/ui/frames/SidePanel';
import { StatusBarBackground } from '../../../src/ui/frames/StatusBarBackground';
import { INSETS, renderUi } from '../support/renderUi';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

/** Adds up one padding property over the host views around `text`. */
function sumPadding(text, property) {
  let sum = 0;
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type === 'string') {
      sum += StyleSheet.flatten(node.props.style)?.[property] ?? 0;
    }
  }
  return sum;
}

async function showKeyboard() {
  await act(async () =>
    fireEvent(screen.root, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: WINDOW },
    }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { screenY: WINDOW.height - KEYBOARD_HEIGHT } },
    ),
  );
}

const renderFrame = () =>
  renderUi(<DetailFrame title="Title" footer={<Text>Footer</Text>} />);

test.each([
  ['Title', 'paddingTop', INSETS.top],
  ['Title', 'paddingLeft', INSETS.left],
  ['Title', 'paddingRight', INSETS.right],
  ['Footer', 'paddingBottom', INSETS.bottom],
])('%s has the safe area as its %s', (text, property, inset) => {
  renderFrame();

  expect(sumPadding(text, property)).toBe(inset);
});

test('the footer rests on the keyboard, with no gap for the home bar', async () => {
  renderFrame();

  await showKeyboard();

  expect(sumPadding('Footer', 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
});

test.each([
  ['sidebar', <Sidebar title="Menu" groups={[]} actions={null} />],
  ['side panel', <SidePanel />],
])("a tablet's %s has a background for the status bar", (_, element) => {
  renderUi(element);

  expect(screen.UNSAFE_queryByType(StatusBarBackground)).not.toBeNull();
});
