import { act, fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import AttachmentViewer from '@components/media/AttachmentViewer';
import { ServicesContext } from '@context/ServicesContext';
import { createStore } from '@store/store';
import { renderUi } from '../support/renderUi';

const VIDEO = {
  key: 'ram',
  name: 'ram.mp4',
  contentType: 'video/mp4',
  size: 9,
};

async function renderViewer(file) {
  let urlCount = 0;
  const services = {
    files: { uriOf: async path => `file:///${path}` },
    media: { getUrl: async () => `https://media.example/${++urlCount}` },
    sessions: { latest: {} },
  };
  renderUi(
    <Provider store={createStore()}>
      <ServicesContext value={services}>
        <AttachmentViewer
          files={[file]}
          shownKey={file.key}
          onShow={jest.fn()}
        />
      </ServicesContext>
    </Provider>,
  );
  await act(async () => undefined);
}

const getPlayer = () =>
  screen.UNSAFE_getByProps({ allowsFullscreenVideo: true });

test('an unsent video plays from its file', async () => {
  await renderViewer({ ...VIDEO, path: 'unsent/ram.mp4' });

  expect(getPlayer().props).toMatchObject({
    source: { uri: 'file:///unsent/ram.mp4' },
    allowFileAccess: true,
  });
});

test('a retry after a playback error uses a new signed URL', async () => {
  await renderViewer(VIDEO);
  fireEvent(getPlayer(), 'message', { nativeEvent: { data: 'error' } });

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Try again' })),
  );

  expect(getPlayer().props.source.html).toContain('https://media.example/2');
});
