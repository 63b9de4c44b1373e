import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { fileStorage } from '@services/device/fileStorage';
import { disk, downloadFile } from '../support/fakeFileSystem';

const ADDRESS = 'https://media.example/manual';
const PATH = 'manuals/1.pdf';

const storedBytes = async path =>
  disk.readFileSync(fileURLToPath(await fileStorage.uriOf(path)));

const rangesOf =
  bytes =>
  ({ headers, toFile }) => {
    const [start, last] = headers.Range.match(/\d+/g).map(Number);
    const piece = bytes.subarray(start, last + 1);
    disk.writeFileSync(toFile, piece);
    const range = `bytes ${start}-${start + piece.length - 1}/${bytes.length}`;
    return {
      promise: Promise.resolve({
        statusCode: 206,
        bytesWritten: piece.length,
        headers: { 'content-range': range },
      }),
    };
  };

test('keeps a picked file after the system deletes it, whatever its name', async () => {
  disk.writeFileSync('/app/tmp/Prüfung 100%.pdf', 'abcdefgh');
  const uri = 'file:///app/tmp/Pr%C3%BCfung%20100%25.pdf';
  await fileStorage.keep({ uri }, 'outbox/a b#1.pdf');
  disk.unlinkSync('/app/tmp/Prüfung 100%.pdf');

  expect(String(await storedBytes('outbox/a b#1.pdf'))).toBe('abcdefgh');
  await fileStorage.remove('outbox');
  expect(await fileStorage.uriOf('outbox/a b#1.pdf')).toBeNull();
});

test('reads a range as bytes or base64', async () => {
  await fileStorage.writeBase64(PATH, 'AAECA/7/');
  const uri = await fileStorage.uriOf(PATH);

  expect([...(await fileStorage.readPart(uri, 1, 3))]).toEqual([1, 2]);
  expect([...(await fileStorage.readPart(uri, 4, 99))]).toEqual([254, 255]);
  expect(await fileStorage.readBase64(uri, 0, 3)).toBe('AAEC');
  expect(await fileStorage.readBase64(uri, 2, 2)).toBe('');
});

test('joins a download from its ranges, and reports progress', async () => {
  const manual = randomBytes(5_000_000);
  downloadFile.mockImplementation(rangesOf(manual));
  const progress = [];
  await fileStorage.download(ADDRESS, PATH, done => progress.push(done));

  expect(manual.equals(await storedBytes(PATH))).toBe(true);
  expect(progress).toEqual([0.4, 0.8, 1]);
  expect(disk.readdirSync('/app/tmp')).toEqual([]);
});

test.each([
  [
    'an expired link',
    () => ({ promise: Promise.resolve({ statusCode: 403 }) }),
    'status 403',
  ],
  [
    'a lost connection',
    () => ({ promise: Promise.reject(new Error('timeout')) }),
    'timeout',
  ],
  [
    'a lost connection that iOS offers to resume',
    ({ resumable }) => ({ promise: new Promise(() => resumable()) }),
    'cut off',
  ],
])(
  '%s midway leaves the earlier file and nothing else',
  async (_, fail, why) => {
    await fileStorage.writeBase64(PATH, btoa('earlier'));
    downloadFile
      .mockImplementationOnce(rangesOf(Buffer.alloc(3_000_000)))
      .mockImplementationOnce(fail);

    await expect(fileStorage.download(ADDRESS, PATH)).rejects.toThrow(why);
    expect(String(await storedBytes(PATH))).toBe('earlier');
    expect(disk.readdirSync('/app/tmp')).toEqual([]);
  },
);
