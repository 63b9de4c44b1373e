import { startLanguageServer } from '../../../dev/remote/languageServer';
import { createStandInEngines, PHRASES } from '../../support/languageEngines';
import { connectCall, getSession, withSettings } from '../../support/remote';
import { raise, threadOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { shown } from '../machines/steps';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { dialog, message, send } from '../thread/support';
import {
  DESKTOP,
  dragOnPicture,
  expectCallStatus,
  expectFramesToArrive,
  expectShapeCount,
  getCallPath,
  listStats,
  measureShapeOffset,
  openCallDevice,
  placeCall,
  routeLanguageRequests,
} from './support';

const CIRCLE_CENTER = { x: 0.3, y: 0.6 };

test('a desktop and a phone hold a call with video and drawings', async ({
  page: phone,
  openPhone,
  showPlate,
}) => {
  const { agent, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  const desktop = await openPhone(DESKTOP);
  await showPlate(phone, 'SN-001');
  await Promise.all([
    openCallDevice(desktop, agent, `/tickets/${ticketId}`),
    openCallDevice(phone, operator, '/'),
  ]);

  async function expectCircleInPlace() {
    for (const page of [desktop, phone]) {
      await expectShapeCount(page, 1);
      await expect
        .poll(() => measureShapeOffset(page, CIRCLE_CENTER))
        .toBeLessThan(0.01);
    }
  }

  await test.step('it rings on Home, and no video is sent before consent', async () => {
    await placeCall(desktop);
    await button(dialog(phone), t('remote:accept')).click();
    await expectCallStatus(desktop, 'connected');
    const listReceivedKinds = async () =>
      (await listStats(desktop))
        .filter(
          ({ type, bytesReceived }) =>
            type === 'inbound-rtp' && bytesReceived > 0,
        )
        .map(({ kind }) => kind);
    await expect.poll(listReceivedKinds).toEqual(['audio']);

    await button(phone, t('remote:camera.share')).click();
    await expectFramesToArrive(desktop);
  });

  await test.step('a circle lands on the same point, also after a rotation', async () => {
    await dragOnPicture(desktop, CIRCLE_CENTER, { x: 0.38, y: 0.6 });
    await expectCircleInPlace();
    await phone.setViewportSize({ width: 844, height: 390 });
    await expectCircleInPlace();
    await phone.setViewportSize({ width: 390, height: 844 });
  });

  await test.step('undo removes only the own shape', async () => {
    await phone.getByRole('radio', { name: t('remote:drawing.arrow') }).click();
    await phone.getByTestId('drawing-layer').tap();
    await expectShapeCount(desktop, 2);
    await button(phone, t('remote:drawing.undo')).click();
    await expectCircleInPlace();
  });

  await test.step('mute and the camera switch reach the other side', async () => {
    await button(phone, t('remote:mute')).click();
    await expect(
      shown(desktop, t('remote:peerMuted', { name: operator.displayName })),
    ).toBeVisible();
    await button(phone, t('remote:camera.switch')).click();
    await expectFramesToArrive(phone);
    await expectFramesToArrive(desktop);
  });

  await test.step('it survives a dropped connection', async () => {
    await phone.context().setOffline(true);
    await phone.evaluate(() => window.connections.at(-1).close());
    await expectCallStatus(desktop, 'reconnecting');
    await phone.context().setOffline(false);
    await expectCallStatus(desktop, 'connected');
    await expectFramesToArrive(desktop);
  });

  await test.step('it survives a reload, with its drawings', async () => {
    await desktop.reload();
    await expectCallStatus(desktop, 'connected');
    await expectFramesToArrive(desktop);
    await expectCircleInPlace();
  });

  await test.step('both see one frozen frame, which is saved to the ticket', async () => {
    await button(desktop, t('remote:drawing.freeze')).click();
    const getFrame = page =>
      page.getByTestId('frozen-frame').locator('img').getAttribute('src');
    expect(await getFrame(phone)).toBe(await getFrame(desktop));
    await button(desktop, t('remote:drawing.save')).click();
    await expect
      .poll(() => threadOf(operator, ticketId))
      .toMatchObject([{ files: [{ contentType: 'image/jpeg' }] }]);
  });

  await test.step('the edited summary is in History', async () => {
    await button(phone, t('remote:hangUp')).click();
    await field(desktop, t('remote:summary.summary')).fill(
      'The rod seal is worn.',
    );
    await button(desktop, t('save')).click();
    await expect(shown(phone, 'The rod seal is worn.')).toBeVisible();

    await phone.goto(`/machines/${machineId}/history`);
    const cards = phone.getByTestId('event-card');
    await expect(
      cards.filter({ hasText: 'The rod seal is worn.' }),
    ).toBeVisible();
    await expect(cards.filter({ hasText: 'Video call ended' })).toContainText(
      /Field Technician.*North Operator.*Minutes: \d.*Saved frames: 1/,
    );
  });
});

test('with the camera denied, the call goes on with translated chat and a recording', async ({
  page: phone,
  openPhone,
}) => {
  const workshop = await openWorkshop();
  const call = await connectCall(workshop);
  const { settings, stop } = await startLanguageServer(createStandInEngines());
  const desktop = await openPhone(DESKTOP);
  desktop.on('close', stop);
  await routeLanguageRequests(desktop, withSettings(workshop.agent, settings));
  await Promise.all([
    openCallDevice(desktop, workshop.agent, getCallPath(call)),
    openCallDevice(phone, workshop.operator, getCallPath(call)),
  ]);
  await expectCallStatus(desktop, 'connected');

  await test.step('recording starts once the other side allows it', async () => {
    await button(desktop, t('remote:recording.start')).click();
    await expect(dialog(phone)).toContainText(
      t('remote:recording.consentTitle'),
    );
    await expect(shown(desktop, t('remote:recording.on'))).toBeHidden();
    await button(dialog(phone), t('remote:recording.allow')).click();
    await expect(shown(desktop, t('remote:recording.on'))).toBeVisible();
  });

  await test.step('the chat is offered, and is translated without a tap', async () => {
    await button(phone, t('remote:camera.share')).click();
    await button(phone, t('remote:chat.offer')).click();
    await send(phone, 'customer', PHRASES.es);
    await button(desktop, t('remote:chat.offer')).click();
    await expect(message(desktop, PHRASES.es)).toContainText(PHRASES.en);
  });

  await test.step('the recording is uploaded after the call', async () => {
    await button(desktop, t('remote:hangUp')).click();
    await expect
      .poll(async () => (await getSession(call.sessionId)).recordings)
      .toMatchObject([{ contentType: 'video/webm' }]);
  });
});
