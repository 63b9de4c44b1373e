import { act, fireEvent, screen } from '@testing-library/react-native';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { captureRef } from 'react-native-view-shot';
import { Refusal } from '@models/common/Refusal';
import { emitSamples } from '../support/fakeMicrophone';
import { deniedKinds, openedStreams } from '../support/fakeWebRtc';
import {
  advanceTime,
  listOpenKinds,
  pressButton,
  renderCall,
  renderWithSession,
  sendCaptionRequest,
} from './renderCall';

/** Silence, half a second at the level 0.25, and a pause. */
const emitUtterance = () =>
  act(async () => {
    for (const index of range(15)) {
      emitSamples(
        new Float32Array(1600).fill(index >= 3 && index < 8 ? 0.25 : 0),
      );
    }
  });

test('a call rings until its timeout, and opens no device', async () => {
  await renderWithSession('alerts', {
    status: 'ringing',
    participants: { staff: 'agent', customer: null },
  });
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);

  await advanceTime(46_000);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
  expect(openedStreams).toEqual([]);
});

test('the camera opens only after consent', async () => {
  await renderCall();
  expect(listOpenKinds()).toEqual(['audio']);

  await pressButton('Share camera');
  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('switching releases the back camera and opens the front one', async () => {
  await renderCall();
  await pressButton('Share camera');
  await pressButton('Switch camera');
  expect(listOpenKinds()).toEqual(['audio', 'video']);
  expect(openedStreams.slice(1)).toMatchObject([
    { constraints: { facingMode: 'environment' } },
    { constraints: { facingMode: 'user' } },
  ]);
});

test('hanging up releases both devices, also when offline', async () => {
  const app = await renderCall();
  await pressButton('Share camera');
  await app.setOnline(false);
  await pressButton('End call');
  expect(listOpenKinds()).toEqual([]);
});

test('a denied microphone offers the chat', async () => {
  deniedKinds.add('audio');
  await renderCall();
  expect(
    screen.getByRole('button', { name: 'Chat with photos' }),
  ).toBeOnTheScreen();
});

test('an utterance is sent as 16-bit samples', async () => {
  await renderCall();
  await emitUtterance();
  const wav = Buffer.from(sendCaptionRequest.mock.calls[0][0].audio, 'base64');
  expect(wav.readInt16LE(44 + 2 * 1600 * 5)).toBe(Math.floor(0.25 * 0x7fff));
});

test('muted speech is neither transmitted nor captioned', async () => {
  await renderCall();
  await pressButton('Mute');
  await emitUtterance();
  expect(openedStreams[0].track.enabled).toBe(false);

  await pressButton('Unmute');
  await pressButton('End call');
  expect(sendCaptionRequest).not.toHaveBeenCalled();
});

test('refused audio shows its error, and the call goes on', async () => {
  sendCaptionRequest.mockImplementation(() => {
    throw new Refusal('audioTooLong', { seconds: 10 });
  });
  await renderCall();
  await pressButton('Share camera');
  await emitUtterance();
  expect(screen.getByText(/too long to caption/)).toBeOnTheScreen();
  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('a frozen frame is captured upright, and saved as a ticket message', async () => {
  const app = await renderCall();
  await pressButton('Share camera');
  // Android reports the size before rotation.
  const nativeEvent =
    Platform.OS === 'android'
      ? { width: 640, height: 480 }
      : { width: 480, height: 640 };
  fireEvent(screen.getByTestId('rtc-view'), 'dimensionsChange', {
    nativeEvent,
  });
  await writeFile('/frame.jpg', 'jpeg');
  jest
    .mocked(captureRef)
    .mockResolvedValueOnce('anBlZw==')
    .mockResolvedValueOnce('file:///frame.jpg');

  await pressButton('Freeze the picture');
  expect(jest.mocked(captureRef).mock.calls[0][1]).toMatchObject({
    width: 960,
    height: 1280,
    handleGLSurfaceViewOnAndroid: true,
  });

  app.disk.bytesAt.set('file:///frame.jpg', Buffer.from('jpeg'));
  await pressButton('Save the frame to the ticket');
  expect(app.commands().map(({ type }) => type)).toEqual([
    'remote.addFrame',
    'ticket.sendMessage',
  ]);
  expect(app.uploads()).toHaveLength(1);
});

test('a phone is not offered recording', async () => {
  await renderCall();
  expect(
    screen.getByRole('button', { name: 'Change language' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record the call' })).toBeNull();
});
