import { Volume } from 'memfs';
import { Platform } from 'react-native';

// @dr.pogodin/react-native-fs on a disk in memory, with the refusals of its native code.

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const TemporaryDirectoryPath = '/app/tmp';

export const disk = new Volume();
let changesLeft = Infinity;

export function eraseDisk() {
  changesLeft = Infinity;
  disk.reset();
  disk.fromJSON({
    [DocumentDirectoryPath]: null,
    [CachesDirectoryPath]: null,
    [TemporaryDirectoryPath]: null,
  });
}

/** Lets so many more changes reach the disk, as if the app were then killed. */
export function killAfter(changes: number) {
  changesLeft = changes;
}

function change(apply: () => void) {
  if (changesLeft-- <= 0) {
    throw new Error('The app was killed.');
  }
  apply();
}

function refuseToOverwriteOnIos(path: string) {
  if (Platform.OS === 'ios' && disk.existsSync(path)) {
    throw new Error(`An item named ${path} already exists.`);
  }
}

export const exists = async path => disk.existsSync(path);
export const stat = async path => disk.statSync(path);
export const readDir = async path =>
  disk.readdirSync(path, { withFileTypes: true });
export const readFile = async (path, encoding) =>
  disk.readFileSync(path, encoding);
export const read = async (path, length, start, encoding) =>
  disk
    .readFileSync(path)
    .subarray(start, length ? start + length : undefined)
    .toString(encoding);

export const mkdir = async path =>
  change(() => disk.mkdirSync(path, { recursive: true }));
export const unlink = async path =>
  change(() => disk.rmSync(path, { recursive: true }));

export async function appendFile(path, data, encoding) {
  const bytes = Buffer.from(data, encoding);
  const half = Math.floor(bytes.length / 2);
  change(() => disk.appendFileSync(path, bytes.subarray(0, half)));
  change(() => disk.appendFileSync(path, bytes.subarray(half)));
}

export async function writeFile(path, data, encoding) {
  change(() => disk.writeFileSync(path, ''));
  await appendFile(path, data, encoding);
}

export async function moveFile(from, into) {
  refuseToOverwriteOnIos(into);
  change(() => disk.renameSync(from, into));
}

export async function copyFile(from, into) {
  refuseToOverwriteOnIos(into);
  await writeFile(into, disk.readFileSync(from, 'base64'), 'base64');
}

export const downloadFile = jest.fn(() => ({
  jobId: 1,
  promise: Promise.reject(new Error('There is no network in these tests.')),
}));
