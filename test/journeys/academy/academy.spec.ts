import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { enrolments, enrolmentsByRecency } from '@models/academy/Enrolment';
import { DAY } from '@models/common/Time';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { extractPdfText } from '../../support/pdfText';
import { openWorkshop, overwrite, storedAll } from '../../support/workshop';
import { position as findPageButton } from '../documents/support';
import { machineCards } from '../machines/steps';
import { findVisible } from '../onCall/support';
import { answer, row, tick } from '../plans/support';
import { answerFileChooser } from '../support/fileChooser';
import { recordVideo } from '../support/recordVideo';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import { answerQuiz } from './support';

async function addLesson(
  page: Page,
  kind: 'video' | 'pdf',
  title: string,
  file,
) {
  await button(page, t('academy:editor.addLesson')).click();
  await field(page, t('academy:form.title')).fill(title);
  await page.getByRole('radio', { name: t(`academy:kind.${kind}`) }).click();
  await answerFileChooser(row(page, t('academy:lessonForm.file')), file);
  await button(page, t('save')).click();
}

test('an operator takes a course that the admin wrote, and gets a certificate', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, orgId } = await openWorkshop();
  const video = await recordVideo(page, 4000);
  const phone = await openPhone();
  const listSavedPositions = async () =>
    (await storedAll(enrolmentsByRecency({ orgId }))).flatMap(({ positions }) =>
      Object.values(positions),
    );

  await test.step('the admin writes and publishes the course', async () => {
    await signIn(page, admin);
    await button(page, t('academy:title')).click();
    await button(page, t('academy:drafts.title')).first().click();
    await button(page, t('academy:drafts.add')).click();
    await field(page, t('academy:form.title')).fill('Press basics');
    await row(page, t('machines:picker.models')).click();
    await tick(page, 'Press P200');
    await answer(page);
    await button(page, t('save')).click();

    await addLesson(page, 'pdf', 'Daily checks', {
      name: 'checks.pdf',
      mimeType: 'application/pdf',
      buffer: await manualPdf([
        ['Guards'],
        ['Oil'],
        ['Leaks'],
        ['Noise'],
        ['Log'],
      ]),
    });
    await addLesson(page, 'video', 'Tour', {
      name: 'tour.webm',
      mimeType: 'video/webm',
      buffer: video,
    });
    await button(
      page,
      t('academy:editor.lessonActions', { title: 'Tour' }),
    ).click();
    await answer(page, t('academy:editor.moveUp'));
    await expect(page.getByTestId('lesson-row')).toHaveText([
      /Tour/,
      /Daily checks/,
    ]);

    await button(page, t('academy:editor.addQuestion')).click();
    await field(page, t('academy:question.text')).fill(
      'When is the oil checked?',
    );
    await field(page, t('academy:question.answer', { number: 1 })).fill(
      'Yearly',
    );
    await field(page, t('academy:question.answer', { number: 2 })).fill(
      'Daily',
    );
    await page
      .getByRole('radio', { name: t('academy:question.answer', { number: 2 }) })
      .click();
    await button(page, t('save')).click();
    await button(page, t('academy:editor.publish')).click();
    await answer(page, t('academy:editor.publish'));
  });

  await test.step('the video resumes at its position after a restart', async () => {
    await signIn(phone, operator);
    await machineCards(phone).click();
    await phone.getByTestId('machine-courses').click();
    await phone.getByTestId('course-card').click();
    // Paused, so that the test alone decides the position.
    const pauseOnPlay = () =>
      document.addEventListener(
        'play',
        ({ target }) => (target as HTMLVideoElement).pause(),
        true,
      );
    await phone.addInitScript(pauseOnPlay);
    await phone.evaluate(pauseOnPlay);
    await button(phone, t('academy:course.start')).click();
    await phone.locator('video').evaluate(
      (element: HTMLVideoElement) =>
        new Promise(resolve => {
          element.onseeked = () => element.currentTime >= 2 && resolve(null);
          element.currentTime = 2;
        }),
    );
    await button(phone, t('close')).click();
    await expect.poll(listSavedPositions).toEqual([2]);

    await phone.reload();
    await button(phone, t('academy:course.resume')).click();
    await expect
      .poll(() =>
        phone
          .locator('video')
          .evaluate((element: HTMLVideoElement) =>
            Math.floor(element.currentTime),
          ),
      )
      .toBe(2);
    await button(phone, t('academy:lesson.finishAndNext')).click();
  });

  await test.step('the PDF resumes at its page after a restart', async () => {
    await findPageButton(phone, 1, 5).click();
    await field(phone, t('documents:viewer.pageNumber')).fill('3');
    await answer(phone, t('documents:viewer.go'));
    await expect(findPageButton(phone, 3, 5)).toBeVisible();
    await button(phone, t('close')).click();
    await expect.poll(listSavedPositions).toContain(3);

    await phone.reload();
    await expect(findVisible(phone, 'lesson-row').first()).toContainText(
      t('academy:lesson.done'),
    );
    await button(phone, t('academy:course.resume')).click();
    await expect(findPageButton(phone, 3, 5)).toBeEnabled();
    await button(phone, t('academy:lesson.finish')).click();
  });

  await test.step('the next day’s attempt at the quiz earns the certificate', async () => {
    await button(phone, t('academy:course.takeQuiz')).click();
    await answerQuiz(phone, 'Yearly');
    await expect(phone.getByText('Next attempt:')).toBeVisible();
    await expect(button(phone, t('retry'))).toBeHidden();
    const [enrolment] = await storedAll(
      enrolmentsByRecency({ userId: operator.id }),
    );
    await overwrite(enrolments, enrolment.id, {
      attemptTimes: [Date.now() - 2 * DAY],
    });
    await button(phone, t('retry')).click();
    await answerQuiz(phone, 'Daily');
    const download = phone.waitForEvent('download');
    await button(phone, t('academy:certificate.share')).click();
    const text = await extractPdfText(
      readFileSync(await (await download).path()),
    );
    expect(text).toMatch(/North Operator.*Press basics/);
  });

  await test.step('the admin sees who has completed it', async () => {
    await button(page, t('academy:learners.title')).click();
    await expect(page.getByTestId('learner')).toHaveText([
      /North Operator.*North Plant.*Completed/,
    ]);
  });
});
