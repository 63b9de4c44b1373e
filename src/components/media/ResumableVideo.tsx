import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { escape } from 'es-toolkit';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { palette } from '@ui';
import type { ResumableVideoProps } from './MediaProps';

/** Posts `ended`, `error`, or the position. The systems' own video pages report nothing. */
const buildPlayerPage = (src: string): string => `<!DOCTYPE html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin: 0; background: ${palette.black}">
<video controls autoplay playsinline src="${escape(src)}"
  style="position: fixed; width: 100%; height: 100%"
  ontimeupdate="ReactNativeWebView.postMessage(String(Math.floor(this.currentTime)))"
  onended="ReactNativeWebView.postMessage('ended')"
  onerror="ReactNativeWebView.postMessage('error')"></video>`;

export function ResumableVideo({
  uri,
  label,
  startPosition,
  onPosition,
  onEnded,
  onError,
}: ResumableVideoProps): ReactElement {
  const source = useMemo(
    () => ({ html: buildPlayerPage(`${uri}#t=${startPosition}`) }),
    [uri, startPosition],
  );

  function handleMessage({ nativeEvent: { data } }: WebViewMessageEvent): void {
    if (data === 'ended') {
      onEnded();
    } else if (data === 'error') {
      onError();
    } else {
      onPosition(Number(data));
    }
  }

  return (
    <WebView
      accessibilityLabel={label}
      source={source}
      originWhitelist={['*']}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={handleMessage}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: palette.black },
});
