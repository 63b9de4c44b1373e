import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { noop } from 'es-toolkit';
import { WebView } from 'react-native-webview';
import { palette } from '@ui';
import type { VideoProps } from './MediaProps';
import { ResumableVideo } from './ResumableVideo';

export function VideoPlayer(props: VideoProps): ReactElement {
  const { uri, label, onError } = props;
  if (!uri.startsWith('file:')) {
    return (
      <ResumableVideo
        {...props}
        startPosition={0}
        onPosition={noop}
        onEnded={noop}
      />
    );
  }
  // A page that is given as a string may not read files, so the web view shows its own player.
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: palette.black },
});
