import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildLabelLink } from '@models/labels/LabelLink';
import { phoneCamera } from '../support/fakeCamera';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const GS1_CODE = '(01)09506000134352(21)SN-001';
const MACHINE = {
  id: '3f0c1a52-8f0e-4c55-9b7e-2d1f6a9c4e10',
  orgId: 'org',
  customerId: 'north',
  serial: 'SN-001',
  site: 'Hall 2',
  lat: null,
  lng: null,
  state: 'active',
};
const LABEL_LINK = buildLabelLink('https://service.example', MACHINE.id);

async function scanCode(code, machines) {
  await renderApp({ path: 'scan', records: { machines } });
  await act(async () => phoneCamera.see(code));
}

const queryMachineScreen = () =>
  screen.queryByRole('heading', { name: 'Machine' });

test.each([LABEL_LINK, GS1_CODE, '\u001d010950600013435221SN-001'])(
  'scanning %j opens the machine',
  async code => {
    await scanCode(code, [MACHINE]);
    expect(queryMachineScreen()).toBeTruthy();
  },
);

test('a machine that is registered under a whole GS1 code still opens', async () => {
  await scanCode(GS1_CODE, [{ ...MACHINE, serial: GS1_CODE }]);
  expect(queryMachineScreen()).toBeTruthy();
});

test('an unknown GS1 code is reported by its serial', async () => {
  await scanCode(GS1_CODE, []);
  expect(screen.getByText('No machine found for SN-001')).toBeTruthy();
});

test('an unknown label is not offered for registration', async () => {
  await scanCode(LABEL_LINK, []);
  expect(screen.getByText(/This label does not belong/)).toBeTruthy();
  expect(screen.queryByText('Register machine')).toBeNull();
});

test("a label's link that launches the app opens the machine", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LABEL_LINK);
  await renderApp({ records: { machines: [MACHINE] } });
  expect(queryMachineScreen()).toBeTruthy();
});
