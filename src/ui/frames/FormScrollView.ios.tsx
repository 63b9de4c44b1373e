import {
  type ComponentPropsWithRef,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { type HostInstance, Keyboard, ScrollView } from 'react-native';
import { space } from '../tokens';

/** iOS does not scroll to the focused field when the keyboard shrinks the view, or when the field grows. */
export function FormScrollView({
  ref,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const focusedField = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => scrollView.current as ScrollView, []);

  function revealFocusedField(): void {
    const field = focusedField.current;
    const viewport = scrollView.current?.getNativeScrollRef();
    field?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      viewport?.measureInWindow((_left, top, _viewportWidth, height) => {
        const hiddenHeight = fieldTop + fieldHeight - (top + height);
        if (hiddenHeight > 0) {
          const y = scrollOffset.current + hiddenHeight + space.md;
          scrollView.current?.scrollTo({ y });
        }
      }),
    );
  }

  // After the animation, because the offset is limited by the view's current height.
  const handleKeyboardShown = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShown(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollView}
      onFocus={event => {
        // A field in a dialog must not scroll the page behind it.
        event.stopPropagation();
        focusedField.current = event.target;
      }}
      onBlur={event => {
        if (focusedField.current === event.target) {
          focusedField.current = null;
        }
      }}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        props.onScroll?.(event);
      }}
      onContentSizeChange={(width, height) => {
        revealFocusedField();
        props.onContentSizeChange?.(width, height);
      }}
    />
  );
}
