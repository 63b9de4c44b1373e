import { act, screen, userEvent } from '@testing-library/react-native';
import { fileSharing } from '@services/device/fileSharing';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const DATA_EXPORT = {
  id: 'export',
  orgId: OPERATOR.orgId,
  userId: OPERATOR.id,
  scope: 'user',
  volumes: [
    { key: 'zip', name: 'data.zip', contentType: 'application/zip', size: 1 },
  ],
  requestedAt: 1,
  completedAt: 2,
  expiresAt: Date.UTC(2100, 0),
};

const shareFile = jest.spyOn(fileSharing, 'shareFile').mockResolvedValue();
beforeEach(() => {
  shareFile.mockClear();
});

async function startDownload() {
  const records = { users: [OPERATOR], dataExports: [DATA_EXPORT] };
  const { disk, setOnline } = await renderApp({ path: 'privacy', records });
  let resolveBytes;
  disk.fetchBytes = () =>
    new Promise(resolve => {
      resolveBytes = resolve;
    });
  await userEvent.press(
    await screen.findByRole('button', { name: /Save ZIP file/ }),
  );
  return {
    async deactivateUser() {
      records.users[0] = { ...OPERATOR, active: false };
      // Makes every listener deliver its records again.
      await setOnline(true);
      await screen.findByRole('button', { name: 'Sign out' });
    },
    finishDownload: () => act(async () => resolveBytes(Uint8Array.of(1))),
  };
}

test('a downloaded export opens the share sheet', async () => {
  const { finishDownload } = await startDownload();

  await finishDownload();

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('an export that arrives after its session has ended is not shared', async () => {
  const { deactivateUser, finishDownload } = await startDownload();

  await deactivateUser();
  await finishDownload();

  expect(shareFile).not.toHaveBeenCalled();
});
