import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EmbeddedPageProps } from './types';

// The library hands any address outside this list to the system's browser, so
// the list admits all, and the check below refuses all but the page itself.
const EVERY_ORIGIN = ['*'];
const isThePageItself = ({ url }: { url: string }): boolean =>
  url === 'about:blank';

export function EmbeddedPage({
  html,
  title,
  onMessage,
  onLost,
  ref,
}: EmbeddedPageProps): ReactElement {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(
    ref,
    () => ({ post: text => webView.current?.postMessage(text) }),
    [],
  );

  return (
    <WebView
      ref={webView}
      style={styles.page}
      accessibilityLabel={title}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePageItself}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onLost?.()}
      onRenderProcessGone={() => onLost?.()}
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      // Android would scale the text, but not the drawing that it lies over.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
