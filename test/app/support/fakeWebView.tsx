import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Receives what the app posts to any WebView. */
export const postedToPage = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: postedToPage }));
  return <View {...props} />;
}
