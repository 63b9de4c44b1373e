import { screen } from '@testing-library/react-native';
import AttachmentViewer from '@components/media/AttachmentViewer';
import { Refusal } from '@models/common/Refusal';
import { renderUi } from '../support/renderUi';

const mockFetchAttachment = jest.fn();

jest.mock('@context/ServicesContext', () => ({
  useServices: () => ({}),
  useUserSession: () => ({ attachments: { fetch: mockFetchAttachment } }),
}));
jest.mock('@viewmodels/common/SessionViewModel', () => ({
  useIsOnline: () => true,
}));
jest.useFakeTimers();

const PHOTO = {
  key: 'photo',
  name: 'leak.jpg',
  contentType: 'image/jpeg',
  size: 9,
};

test.each([
  ['fileStoreNotConfigured', /file storage that is no longer connected/],
  ['unreachable', /could not be loaded/],
])('a photo that is refused with %s shows %s', async (code, message) => {
  mockFetchAttachment.mockRejectedValue(new Refusal(code));
  renderUi(
    <AttachmentViewer files={[PHOTO]} shownKey="photo" onShow={jest.fn()} />,
  );

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
