import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { newestSnapshot, saveSnapshot } from '../../../dev/trial/snapshots';

let dataFolder: string;

beforeEach(async () => {
  dataFolder = await mkdtemp(path.join(tmpdir(), 'snapshots-'));
  return () => rm(dataFolder, { recursive: true });
});

const save = (content: string, { cutOff = false } = {}) =>
  saveSnapshot(dataFolder, async folder => {
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, 'data'), content);
    if (cutOff) {
      throw new Error('cut off');
    }
  });
const restored = () => readFile(`${newestSnapshot(dataFolder)}/data`, 'utf8');

test('the latest save is the one restored', async () => {
  for (let number = 1; number <= 11; number++) {
    await save(`save ${number}`);
    expect(await restored()).toBe(`save ${number}`);
  }
});

test('saves that are cut off never touch the last whole one', async () => {
  await save('older');
  await save('whole');
  await expect(save('half', { cutOff: true })).rejects.toThrow('cut off');
  await expect(save('half', { cutOff: true })).rejects.toThrow('cut off');
  expect(await restored()).toBe('whole');
});

test('a first save that is cut off leaves nothing to restore', async () => {
  await expect(save('half', { cutOff: true })).rejects.toThrow('cut off');
  expect(newestSnapshot(dataFolder)).toBeUndefined();
});
