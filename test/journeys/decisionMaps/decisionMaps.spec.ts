import { withdrawMap } from '@models/decisionMaps/MapOperations';
import { addPart } from '@models/parts/PartOperations';
import { createQuestion } from '../../../dev/sample/mapAuthoring';
import {
  listRunEvents,
  openWorkshopWithMap,
} from '../../server/decisionMaps/support';
import { upload } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { everythingStored } from '../accounts/support';
import { machineCards, pick } from '../machines/steps';
import { findVisible } from '../onCall/support';
import { answer, row, shown } from '../plans/support';
import { platePhoto } from '../queues/support';
import { answerFileChooser } from '../support/fileChooser';
import { restartOffline } from '../support/restartOffline';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  chooseAnswers,
  fillStep,
  findInstructionField,
  openStep,
  saveStep,
} from './support';

const findStepImage = page =>
  button(page, t('decisionMaps:runner.enlargeImage')).locator('img');

test('acceptance 8: a run of a map that the admin wrote appears in the history', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, machineId } = await openWorkshop();
  await admin.run(addPart, {
    number: 'FU-10',
    name: 'Fuse 10 A',
    price: '2',
    currency: 'EUR',
  });

  await test.step('the admin writes a question with an image', async () => {
    await signIn(page, admin);
    await button(page, t('decisionMaps:title')).click();
    await button(page, t('decisionMaps:drafts.title')).first().click();
    await button(page, t('decisionMaps:drafts.add')).click();
    await field(page, t('decisionMaps:form.title')).fill('Display is dark');
    await pick(page, 'model', 'Press P200');
    await button(page, t('decisionMaps:form.create')).click();
    await openStep(page, 1);
    await fillStep(page, 'question', 'Is the fuse blown?');
    await answerFileChooser(
      button(page, t('decisionMaps:node.addImage')),
      await platePhoto(),
    );
    await saveStep(page);
    await openStep(page, 2);
    await fillStep(page, 'orderPart', 'Replace the fuse.');
    await row(page, t('decisionMaps:node.part')).click();
    await page.getByRole('dialog').getByText('FU-10').click();
    await saveStep(page);
  });

  await test.step('publishing names the empty step, and succeeds once it is written', async () => {
    await button(page, t('decisionMaps:editor.publish')).click();
    await answer(page, t('decisionMaps:problem.blank', { number: 3 }));
    await fillStep(page, 'openTicket', 'The power supply needs a technician.');
    await saveStep(page);
    // The trial keeps the draft that it opens with.
    await expect(shown(page, 'needs a technician')).toBeVisible();
    await button(page, t('decisionMaps:trial.title')).click();
    await chooseAnswers(page, 'No', t('decisionMaps:trial.end'));
    await button(page, t('decisionMaps:editor.publish')).click();
    await answer(page, t('decisionMaps:editor.publish'));
    await expect(shown(page, t('decisionMaps:state.published'))).toBeVisible();
  });

  await test.step('the operator corrects an answer and starts an order', async () => {
    const phone = await openPhone();
    await signIn(phone, operator);
    await machineCards(phone).click();
    await phone.getByTestId('machine-maps').click();
    await phone.getByTestId('decision-map').click();
    await expect(findStepImage(phone)).toBeAttached();
    await chooseAnswers(phone, 'No', t('ui:back'), 'Yes');
    await expect(shown(phone, 'FU-10 · Fuse 10 A')).toBeVisible();
    await button(phone, t('decisionMaps:kind.orderPart')).click();
    await expect(phone.getByTestId('order-line')).toContainText('Fuse 10 A');
  });

  await test.step('the history has that run, and not the trial run', async () => {
    await page.goto(`/machines/${machineId}/history`);
    const events = page
      .getByTestId('event-card')
      .filter({ hasText: 'Display is dark' });
    await expect(events).toHaveText([
      /Decision map completed.*FU-10.*North Operator/,
    ]);
    await events.click();
    await expect(page.getByTestId('run-step')).toHaveText([
      /Is the fuse blown\?Yes/,
    ]);
  });
});

test('an admin whose colleague saved the same step first loses no text', async ({
  page,
}) => {
  const { admin, mapId, saveNode, loadDraft } = await openWorkshopWithMap();
  await signIn(page, admin, `/map-editor/${mapId}/step?nodeId=6`);
  await findInstructionField(page).fill('My text');

  await saveNode('6', { text: 'Their text' });
  await button(page, t('sla:rival.keepMine')).click();
  await saveStep(page);

  expect((await loadDraft()).nodes[5]).toMatchObject({ text: 'My text' });
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a run survives a new version and an offline restart, and is logged once', async ({
    page,
    context,
  }) => {
    const { admin, operator, machineId, mapId, saveNode, publishDraft } =
      await openWorkshopWithMap();
    const imageKey = await upload(
      admin,
      'pump.png',
      'image/png',
      (
        await platePhoto()
      ).buffer,
    );
    await saveNode('5', {
      kind: 'openTicket',
      text: 'Look at the pump.',
      imageKey,
    });
    await publishDraft();

    await test.step('a run begins on version 2, and version 3 is published', async () => {
      await signIn(page, operator);
      await button(page, t('decisionMaps:title')).click();
      await page.getByTestId('decision-map').click();
      await chooseAnswers(page, 'Yes');
      await expect
        .poll(() => everythingStored(page))
        .toContain(`attachments/${imageKey}`);
      await saveNode(
        '2',
        createQuestion('Is the filter red?', { Yes: '4', No: '5' }),
      );
      await saveNode('5', { kind: 'openTicket', text: 'Call us.' });
      await publishDraft();
      await expect(
        shown(page, t('decisionMaps:runner.superseded')),
      ).toBeVisible();
      await expect.poll(() => everythingStored(page)).toContain('Call us.');
    });

    const restarted = await restartOffline(page);

    await test.step('offline, it resumes on version 2 and opens a ticket with its path', async () => {
      await restarted.goto('/maps');
      await restarted.getByTestId('decision-map').click();
      await chooseAnswers(restarted, 'Green');
      await expect(findStepImage(restarted)).toBeAttached();
      await button(restarted, t('decisionMaps:kind.openTicket')).click();
      await button(restarted, t('tickets:form.send')).click();
      await expect(
        restarted.getByText(
          /sight glass\?\s+→ Yes.*→ Green.*Look at the pump/s,
        ),
      ).toBeVisible();
    });

    await test.step('online, the history has it once, although the map was withdrawn', async () => {
      await admin.run(withdrawMap, { mapId });
      expect(await listRunEvents(machineId)).toEqual([]);
      await context.unrouteAll();
      await context.setOffline(false);
      await restarted.goto(`/machines/${machineId}/history`);
      const events = findVisible(restarted, 'event-card');
      await expect(events.filter({ hasText: 'Ticket opened' })).toHaveCount(1);
      await expect(
        events.filter({ hasText: 'Decision map completed' }),
      ).toHaveCount(1);
      expect(await listRunEvents(machineId)).toMatchObject([
        { facts: { mapVersion: 2 } },
      ]);
    });

    await test.step('the ticket and the run open each other', async () => {
      await findVisible(restarted, 'event-card')
        .filter({ hasText: 'Ticket opened' })
        .click();
      await restarted
        .getByRole('button', { name: t('decisionMaps:run.title') })
        .click();
      await expect(restarted.getByTestId('run-step')).toHaveCount(2);
      await restarted.getByRole('button', { name: 'Ticket #1' }).click();
      await expect(restarted).toHaveURL(/tickets\//);
    });
  });
});
