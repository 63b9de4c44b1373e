import NetInfo from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';
import { getVersion } from 'react-native-device-info';
import FileShare from 'react-native-share';
import { appInfo } from '@services/device/appInfo';
import { connectivity } from '@services/device/connectivity';
import { openDialer } from '@services/device/dialer';
import { fileSharing } from '@services/device/fileSharing';
import { systemSettings } from '@services/device/systemSettings';
import { textSharing } from '@services/device/textSharing';
import { setAppState } from '../support/appState';
import { disk } from '../support/fakeFileSystem';

test('connectivity reports each change once, and unknown as online', () => {
  const heard = [];
  const stop = connectivity.subscribe(online => heard.push(online));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) {
    report({ isConnected, isInternetReachable: false });
  }
  expect(heard).toEqual([true, false, true]);
  expect(NetInfo.addEventListener).toHaveLastReturnedWith(stop);
});

test('connectivity is read again on return from the background', async () => {
  await setAppState('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();

  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('connectivity probes no host', () => {
  const [settings] = NetInfo.configure.mock.lastCall;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['History SN 1.json', 'History%20SN%201.json'],
  ['../../Documents/x', '.._.._Documents_x'],
  ['..', '_'],
])('shares "%s" from the cache, as often as asked', async (name, onDisk) => {
  disk.writeFileSync('/app/Documents/kept', '{}');
  const file = { uri: 'file:///app/Documents/kept', name, contentType: 'a/b' };
  await fileSharing.shareFile(file);
  await fileSharing.shareFile(file);

  const copy = `/app/Caches/shared/${onDisk}`;
  expect(disk.readFileSync(decodeURI(copy), 'utf8')).toBe('{}');
  expect(FileShare.open).toHaveBeenLastCalledWith({
    url: `file://${copy}`,
    type: 'a/b',
    failOnCancel: false,
  });
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
])('sharing text reports %s as %s', async (action, outcome) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });
  expect(await textSharing.shareText('K7-Q2')).toBe(outcome);
  expect(share).toHaveBeenLastCalledWith({ message: 'K7-Q2' });
});

test('opens the settings of this app', async () => {
  await systemSettings.open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the dialer opens with a tel: link', async () => {
  await openDialer('+4930123456');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+4930123456');
});

test('gives the installed version', () => {
  expect(getVersion).toHaveReturnedWith(appInfo.version);
});

test('plural rules exist although Hermes has none', () => {
  const german = new Intl.PluralRules('de');
  expect([0, 1, 2].map(n => german.select(n))).toEqual([
    'other',
    'one',
    'other',
  ]);
});
