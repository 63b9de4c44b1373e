import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { CameraAccessError } from '@services/device/errors';
import { filePicker } from '@services/device/filePicker';
import { mediaPicker } from '@services/device/mediaPicker';
import { phoneCamera } from '../support/fakeCamera';
import { disk } from '../support/fakeFileSystem';

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('mediaPicker', () => {
  test.each([
    ['a.jpg', 'image/jpg', 'a.jpg', 'image/jpeg'],
    ['b.1.heic', 'image/heic', 'b.1.jpg', 'image/jpeg'],
    ['c.png', 'image/png', 'c.png', 'image/png'],
    ['d.mp4', 'video/mp4', 'd.mp4', 'video/mp4'],
  ])('gives %s (%s) as %s (%s)', async (fileName, type, name, contentType) => {
    const uri = 'file:///app/tmp/picked';
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri, fileName, type, fileSize: 9 }],
    });
    expect(await mediaPicker.pickPhotosAndVideos()).toEqual([
      { uri, name, contentType, size: 9 },
    ]);
  });

  test.each([
    'rn_image_picker_lib_temp_0b6e1f0c-5a52-4d0e-9d7b-2f1c3a4b5c6d.jpg',
    '0B6E1F0C-5A52-4D0E-9D7B-2F1C3A4B5C6D.jpg',
  ])('replaces the generated name %s with a timestamp', async fileName => {
    launchCamera.mockResolvedValueOnce({
      assets: [{ uri: 'file:///a', fileName, type: 'image/jpeg', fileSize: 9 }],
    });
    const [{ name }] = await mediaPicker.takePhoto();
    expect(name).toMatch(/^\d{4}-\d\d-\d\d_\d\d-\d\d-\d\d_1\.jpg$/);
  });

  test('pickOne asks the gallery for a single file of the media type', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    await mediaPicker.pickOne('video');
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'video', selectionLimit: 1 }),
    );
  });

  test('asks for the camera, then for a scaled photo; cancelling gives nothing', async () => {
    phoneCamera.permission = 'not-determined';
    expect(await mediaPicker.takePhoto()).toEqual([]);
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'photo', maxWidth: 2048 }),
    );
  });

  test('does not open a denied camera', async () => {
    phoneCamera.permission = 'denied';
    const error = await mediaPicker.recordVideo().catch(thrown => thrown);
    expect(error).toBeInstanceOf(CameraAccessError);
    expect(error.reason).toBe('denied');
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, { reason: 'unavailable' }],
    [
      { errorCode: 'others', errorMessage: 'Disk full' },
      { message: 'Disk full' },
    ],
  ])('turns %j into an error', async (response, error) => {
    launchCamera.mockResolvedValueOnce(response);
    await expect(mediaPicker.takePhoto()).rejects.toMatchObject(error);
  });
});

describe('filePicker', () => {
  const ONE_PDF = { pdfOnly: true, multiple: false };
  const IN_A_CLOUD = {
    uri: 'content://drive/7',
    name: 'Pump A/B.pdf',
    type: 'application/pdf',
    size: null,
  };

  test('gives a readable copy with its true size', async () => {
    pick.mockResolvedValueOnce([IN_A_CLOUD]);
    keepLocalCopy.mockImplementationOnce(async ({ files: [{ fileName }] }) => {
      disk.writeFileSync(`/app/Caches/${fileName}`, '%PDF-');
      const localUri = encodeURI(`file:///app/Caches/${fileName}`);
      return [{ status: 'success', localUri }];
    });

    expect(await filePicker.pickFiles(ONE_PDF)).toEqual([
      {
        uri: 'file:///app/Caches/Pump%20A_B.pdf',
        name: 'Pump A/B.pdf',
        contentType: 'application/pdf',
        size: 5,
      },
    ]);
    expect(pick).toHaveBeenCalledWith({
      type: types.pdf,
      allowMultiSelection: false,
    });
  });

  test('gives nothing when cancelled', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await filePicker.pickFiles(ONE_PDF)).toEqual([]);
  });

  test('fails when the file cannot be copied', async () => {
    pick.mockResolvedValueOnce([IN_A_CLOUD]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'Not available offline' },
    ]);
    await expect(filePicker.pickFiles(ONE_PDF)).rejects.toThrow('offline');
  });
});
