import { mapDrafts } from '@models/decisionMaps/DecisionMap';
import { withdrawMap } from '@models/decisionMaps/MapOperations';
import {
  chooseAnswers,
  findInstructionField,
  openStep,
} from '../../journeys/decisionMaps/support';
import { findVisible } from '../../journeys/onCall/support';
import { answer, shown } from '../../journeys/plans/support';
import { platePhoto } from '../../journeys/queues/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { openWorkshopWithMap } from '../../server/decisionMaps/support';
import { createGraph } from '../../support/mapGraphs';
import { makeModulePaid } from '../../support/moduleAccess';
import { upload } from '../../support/tickets';
import { overwrite } from '../../support/workshop';

test('the editor', async ({ page }) => {
  const { admin, mapId } = await openWorkshopWithMap();
  await signIn(page, admin, '/maps');
  await picture(page, 'decisionMaps/choose-machine');
  await button(page, t('decisionMaps:drafts.title')).first().click();
  await expect(page.getByTestId('map-draft')).toContainText('Press P200');
  await picture(page, 'decisionMaps/drafts');
  await button(page, t('decisionMaps:drafts.add')).click();
  await button(page, t('decisionMaps:form.create')).click();
  await picture(page, 'decisionMaps/new-invalid');
  await button(page, t('cancel')).click();

  await page.getByTestId('map-draft').click();
  await button(page, t('moreActions')).click();
  await answer(page, t('decisionMaps:editor.rename'));
  await field(page, t('decisionMaps:form.title')).fill('No pressure');
  await answer(page, t('save'));
  await expect(shown(page, t('decisionMaps:state.edited'))).toBeVisible();
  await picture(page, 'decisionMaps/editor');

  await button(page, t('decisionMaps:overview.title')).click();
  await expect(page.getByTestId('diagram-node')).toHaveCount(6);
  await picture(page, 'decisionMaps/overview');
  await button(page, t('media:zoomOut')).click();
  await picture(page, 'decisionMaps/overview-zoomed-out');
  await button(page, t('ui:back')).click();

  await openStep(page, 1);
  await expect(findInstructionField(page)).toBeVisible();
  await picture(page, 'decisionMaps/step');
  await field(page, t('decisionMaps:node.answer', { number: 2 })).fill('Yes');
  await button(page, t('save')).click();
  await expect(
    shown(page, t('decisionMaps:validation.duplicateLabel')),
  ).toBeVisible();
  await picture(page, 'decisionMaps/step-invalid');

  const { nodes } = createGraph({ 1: [2, 6], 2: [3], 3: [2], 4: [] });
  await overwrite(mapDrafts, mapId, {
    nodes: nodes.map(node => ({ ...node, revision: 'first' })),
  });
  await page.goto(`/map-editor/${mapId}`);
  await expect(findVisible(page, 'map-node').first()).toContainText(
    t('decisionMaps:flag.danglingLink'),
  );
  await picture(page, 'decisionMaps/editor-problems');
  await button(page, t('decisionMaps:editor.publish')).click();
  await picture(page, 'decisionMaps/problems');
});

test('the runner', async ({ page, context }) => {
  const workshop = await openWorkshopWithMap();
  const { admin, operator, machineId, mapId } = workshop;
  const { text, options } = (await workshop.loadDraft()).nodes[0]!;
  const imageKey = await upload(
    admin,
    'glass.png',
    'image/png',
    (
      await platePhoto()
    ).buffer,
  );
  await workshop.saveNode('1', { kind: 'question', text, options, imageKey });
  await workshop.publishDraft();

  await signIn(page, operator, `/machines/${machineId}`);
  await expect(page.getByTestId('machine-maps')).toBeVisible();
  await picture(page, 'decisionMaps/machine');
  await page.getByTestId('machine-maps').click();
  await page.getByTestId('decision-map').click();
  await expect(
    button(page, t('decisionMaps:runner.enlargeImage')),
  ).toBeVisible();
  await picture(page, 'decisionMaps/runner');

  await chooseAnswers(page, 'Yes', 'Red', t('close'));
  await picture(page, 'decisionMaps/list');
  await page.getByTestId('decision-map').click();
  await admin.run(withdrawMap, { mapId });
  await expect(shown(page, t('decisionMaps:runner.withdrawn'))).toBeVisible();
  await picture(page, 'decisionMaps/outcome-withdrawn');

  await context.setOffline(true);
  await button(page, t('decisionMaps:runner.finish')).click();
  await expect(findVisible(page, 'unsent-row')).toBeVisible();
  await picture(page, 'decisionMaps/run-unsent');

  await makeModulePaid(workshop, 'decisionMaps');
  await context.setOffline(false);
  await button(page, t('ui:back')).click();
  await expect(button(page, t('tickets:outbox.sendAgain'))).toBeVisible();
  await expect(shown(page, t('decisionMaps:unavailable'))).toBeVisible();
  await picture(page, 'decisionMaps/refused');
});
