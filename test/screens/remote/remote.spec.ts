import { randomUUID } from 'node:crypto';
import { LANGUAGE_NAMES, supportedLanguage } from '@models/common/Language';
import { captionSpeech } from '@models/remote/RemoteOperations';
import { startLanguageServer } from '../../../dev/remote/languageServer';
import { shown } from '../../journeys/machines/steps';
import {
  DESKTOP,
  dragOnPicture,
  expectCallStatus,
  expectFramesToArrive,
  expectShapeCount,
  getCallPath,
  openCallDevice,
  placeCall,
  routeLanguageRequests,
} from '../../journeys/remote/support';
import { PHONE_ONLY, picture } from '../../journeys/support/picture';
import { button, field } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { dialog, message } from '../../journeys/thread/support';
import { createStandInEngines, PHRASES } from '../../support/languageEngines';
import {
  connectCall,
  createAudio,
  getSession,
  ringOperator,
  sweepCallAt,
  withSettings,
} from '../../support/remote';
import { reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

// Differs from the customer's language, so that captions and messages are translated.
const STAFF_LANGUAGE =
  supportedLanguage(process.env.SCREEN_LANG ?? '') === 'es' ? 'en' : 'es';
const STAFF_MESSAGE = PHRASES[STAFF_LANGUAGE];

test('a call, from the ring to the summary', async ({
  page: phone,
  openPhone,
  showPlate,
}) => {
  test.slow();
  const workshop = await openWorkshop();
  const { settings, stop } = await startLanguageServer(createStandInEngines());
  phone.on('close', stop);
  const agent = withSettings(workshop.agent, settings);
  const operator = withSettings(workshop.operator, settings);
  const desktop = await openPhone({ ...DESKTOP, deviceScaleFactor: 1 });
  await routeLanguageRequests(desktop, agent);
  await routeLanguageRequests(phone, operator);
  await showPlate(phone, 'SN-001');
  await Promise.all([
    openCallDevice(desktop, agent, '/'),
    openCallDevice(phone, operator, '/'),
  ]);

  const call = await ringOperator(workshop);
  await expect(dialog(phone)).toContainText('SN-001');
  await picture(phone, 'remote/incoming');
  await button(phone, t('remote:accept')).click();
  await desktop.goto(getCallPath(call));
  await expectCallStatus(phone, 'connected');
  await picture(phone, 'remote/consent');

  await button(desktop, t('remote:language.change')).click();
  await picture(desktop, 'remote/languages');
  await dialog(desktop)
    .getByRole('radio', { name: LANGUAGE_NAMES[STAFF_LANGUAGE] })
    .click();
  await expect
    .poll(() => getSession(call.sessionId))
    .toMatchObject({ languages: { staff: STAFF_LANGUAGE } });
  await button(phone, t('remote:camera.share')).click();
  await button(phone, t('remote:mute')).click();
  await expectFramesToArrive(desktop);
  await dragOnPicture(desktop, { x: 0.5, y: 0.5 }, { x: 0.65, y: 0.5 });
  await phone.getByRole('radio', { name: t('remote:drawing.arrow') }).click();
  await dragOnPicture(phone, { x: 0.1, y: 0.8 }, { x: 0.33, y: 0.6 });
  await expectShapeCount(desktop, 2);
  const speech = {
    machineId: workshop.machineId,
    segmentId: randomUUID(),
    audio: createAudio(),
  };
  await agent.run(captionSpeech, { ...call, ...speech });
  await expect(phone.getByTestId('caption').last()).toContainText(
    t('remote:captions.translated'),
  );
  await picture(phone, 'remote/live');

  await button(desktop, t('remote:recording.start')).click();
  await expect(dialog(phone)).toBeVisible();
  await picture(phone, 'remote/recording-consent');
  await button(phone, t('remote:recording.allow')).click();
  await button(desktop, t('remote:drawing.freeze')).click();
  await button(desktop, t('remote:drawing.save')).click();
  await expect(shown(desktop, t('remote:drawing.saved'))).toBeVisible();
  await reply(agent, call.ticketId, STAFF_MESSAGE);
  await button(desktop, t('remote:chat.title')).click();
  await button(phone, `${t('remote:chat.title')} (2)`).click();
  await expect(message(phone, STAFF_MESSAGE).getByRole('button')).toHaveCount(
    0,
  );
  await picture(desktop, 'remote/desktop');
  await picture(phone, 'remote/chat');

  await button(desktop, t('remote:hangUp')).click();
  await field(desktop, t('remote:summary.summary')).fill(
    'The main valve was half open.',
  );
  await picture(desktop, 'remote/summary-form');
  await button(desktop, t('save')).click();
  await expect(shown(phone, 'The main valve was half open.')).toBeVisible();
  await picture(phone, 'remote/summary');
  await expect(desktop.getByTestId('event-card').last()).toBeVisible();
  await picture(desktop, 'remote/ticket');
  await button(phone, t('remote:openTicket')).click();
  await button(phone, t('remote:translation.translate')).click();
  await expect(button(phone, t('remote:translation.translate'))).toBeHidden();
  await picture(phone, 'remote/translated-message');
});

test('calls that do not connect', async ({ page, context }) => {
  const workshop = await openWorkshop();
  const call = await connectCall(workshop);
  await openCallDevice(page, workshop.agent, `/tickets/${call.ticketId}`, [
    'camera',
  ]);
  await expect(button(page, t('remote:rejoin'))).toBeVisible();
  await picture(page, 'remote/rejoin');
  await button(page, t('remote:rejoin')).click();
  await expect(button(page, t('remote:chat.offer'))).toBeVisible();
  await picture(page, 'remote/microphone-denied');
  await expectCallStatus(page, 'noRoute');
  await picture(page, 'remote/no-route');

  await sweepCallAt(
    call.sessionId,
    (await getSession(call.sessionId)).answeredAt + 5 * 60_000,
  );
  await expect(shown(page, t('remote:summary.abandoned'))).toBeVisible();
  await picture(page, 'remote/abandoned');
  await button(page, t('cancel')).click();

  await placeCall(page);
  await expect(button(page, t('remote:hangUp'))).toBeVisible();
  await picture(page, 'remote/outgoing');
  await button(page, t('remote:hangUp')).click();
  await expect(shown(page, t('remote:outcome.missed'))).toBeVisible();
  await picture(page, 'remote/missed');

  await button(page, t('remote:openTicket')).click();
  await button(page, t('remote:start.open')).click();
  await picture(page, 'remote/start', PHONE_ONLY);
  await context.setOffline(true);
  await expect(button(dialog(page), t('remote:start.confirm'))).toBeDisabled();
  await picture(page, 'remote/start-offline', PHONE_ONLY);
});
