import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { palette } from '@ui';
import type { MediaProps } from './MediaProps';

/** Given a video's address, both systems' web views show their own player. */
export function VideoPlayer({ uri, label }: MediaProps): ReactElement {
  const isOnDevice = uri.startsWith('file:');
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={isOnDevice ? ['file://*'] : undefined}
      allowFileAccess={isOnDevice}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: palette.black },
});
