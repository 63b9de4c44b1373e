import { createRef } from 'react';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { DetailFrame, space } from '@ui';
import { renderUi } from '../support/renderUi';

const createMeasurable = (top, height) => ({
  measureInWindow: onMeasured => onMeasured(0, top, 390, height),
});

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

/** The viewport ends at 500, and is scrolled by 40. Returns the `scrollTo` mock. */
function renderFocusedField(field) {
  const scrollRef = createRef();
  renderUi(<DetailFrame title="Form" scrollRef={scrollRef} />);
  scrollRef.current.getNativeScrollRef.mockReturnValue(
    createMeasurable(100, 400),
  );
  fireEvent.scroll(getScrollView(), {
    nativeEvent: { contentOffset: { y: 40 } },
  });
  fireEvent(getScrollView(), 'focus', {
    target: field,
    stopPropagation: jest.fn(),
  });
  return scrollRef.current.scrollTo.mockClear();
}

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

test('a field behind the keyboard is scrolled above it', () => {
  const scrollTo = renderFocusedField(createMeasurable(600, 100));

  showKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 40 + 200 + space.md });
});

test('a visible field is not scrolled', () => {
  const scrollTo = renderFocusedField(createMeasurable(300, 100));

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that grows below the viewport is scrolled into it', () => {
  const scrollTo = renderFocusedField(createMeasurable(400, 122));

  fireEvent(getScrollView(), 'contentSizeChange', 390, 900);

  expect(scrollTo).toHaveBeenCalledWith({ y: 40 + 22 + space.md });
});

test('a field that has lost focus is not scrolled', () => {
  const field = createMeasurable(600, 100);
  const scrollTo = renderFocusedField(field);

  fireEvent(getScrollView(), 'blur', { target: field });
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
