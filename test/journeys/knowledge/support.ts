import type { Page } from '@playwright/test';
import type { Actor } from '../../../dev/sample/actors';
import { connectDevice } from '../../support/headlessApp';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { answer, row, tick } from '../plans/support';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

const toRemoteActor = (actor: Actor): Actor => ({
  ...actor,
  async run(operation, payload) {
    const device = await connectDevice(actor);
    return device.api.call(operation, payload).finally(device.disconnect);
  },
});

/**
 * A workshop whose agent and operators call the Functions emulator. Publishing and asking cannot run
 * in this process, because Playwright does not transpile the server's dynamic imports.
 */
export async function openRemoteWorkshop(): Promise<Workshop> {
  const workshop = await openWorkshop();
  const { agent, operator, other } = workshop;
  return {
    ...workshop,
    agent: toRemoteActor(agent),
    operator: toRemoteActor(operator),
    other: { ...other, operator: toRemoteActor(other.operator) },
  };
}

export const getVisible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const getBodyField = (page: Page) =>
  field(page, t('knowledge:editor.body'));

export const getTitleField = (page: Page) =>
  field(page, t('knowledge:editor.title'));

export const goBack = (page: Page) => button(page, t('ui:back')).click();

/** Presses a card, whose accessible name also contains its description. */
export const pressCard = (page: Page, title: string) =>
  page.getByRole('button', { name: title }).click();

export async function selectModel(page: Page, modelName: string) {
  await row(page, t('machines:picker.models')).click();
  await tick(page, modelName);
  await answer(page);
}

/** Submits the editor and waits for the article screen. */
export async function submitArticle(
  page: Page,
  action: 'publish' | 'saveDraft',
) {
  await button(page, t(`knowledge:editor.${action}`)).click();
  await button(page, t('knowledge:article.delete')).waitFor();
}

export async function saveGlossaryWords(page: Page, words: string) {
  await field(page, t('knowledge:glossary.words')).fill(words);
  await answer(page, t('save'));
}
