import { fireEvent, render, screen } from '@testing-library/react-native';
import { ResumableVideo } from '@components/media/ResumableVideo';

function renderVideo(uri = 'https://media.example/tour') {
  const callbacks = {
    onPosition: jest.fn(),
    onEnded: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <ResumableVideo {...callbacks} uri={uri} label="Tour" startPosition={75} />,
  );
  return { ...callbacks, webView: screen.getByLabelText('Tour') };
}

test('the page’s source is the escaped URI with the start position', () => {
  const { webView } = renderVideo('https://media.example/"><script>');

  expect(webView.props.source.html).toContain(
    'src="https://media.example/&quot;&gt;&lt;script&gt;#t=75"',
  );
});

test.each([
  ['80', 'onPosition', [80]],
  ['ended', 'onEnded', []],
  ['error', 'onError', []],
])('the message %s calls %s', (data, callbackName, expected) => {
  const video = renderVideo();

  fireEvent(video.webView, 'message', { nativeEvent: { data } });

  expect(video[callbackName].mock.calls).toEqual([expected]);
});
