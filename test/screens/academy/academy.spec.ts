import { SAMPLE_QUIZ } from '../../../dev/sample/sampleCourse';
import { projectPath } from '../../../scripts/projectPath';
import { answerQuiz } from '../../journeys/academy/support';
import { position as findPageButton } from '../../journeys/documents/support';
import { findVisible } from '../../journeys/onCall/support';
import { answer, shown } from '../../journeys/plans/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { publishCourse } from '../../server/academy/support';
import { openWorkshop } from '../../support/workshop';

test('the editor and the learners', async ({ page }) => {
  const workshop = await openWorkshop();
  await signIn(page, workshop.admin, '/academy');
  await expect(shown(page, t('academy:list.empty'))).toBeVisible();
  await picture(page, 'academy/empty');

  await (await publishCourse(workshop)).passCourse();
  await (await publishCourse(workshop, workshop.agent)).finishLessons();
  await button(page, t('academy:learners.title')).click();
  await expect(page.getByTestId('learner')).toHaveText([
    /Field Technician/,
    /North Plant/,
  ]);
  await picture(page, 'academy/learners');
  await button(page, t('ui:back')).click();

  await button(page, t('academy:drafts.title')).first().click();
  await expect(page.getByTestId('course-draft')).toHaveCount(2);
  await picture(page, 'academy/drafts');
  await page.getByTestId('course-draft').first().click();
  await button(
    page,
    t('academy:editor.lessonActions', { title: 'Changing a tool' }),
  ).click();
  await picture(page, 'academy/lesson-menu');
  await answer(page, t('academy:editor.rename'));
  await field(page, t('academy:form.title')).fill('Tool change');
  await answer(page, t('save'));
  await shown(page, '2. Tool change').click();
  await expect(findPageButton(page, 1, 1)).toBeEnabled();
  await button(page, t('close')).click();
  await picture(page, 'academy/editor');

  await button(page, t('edit')).click();
  await picture(page, 'academy/course-form');
  await button(page, t('cancel')).click();
  await button(page, t('academy:editor.addLesson')).click();
  await button(page, t('save')).click();
  await picture(page, 'academy/lesson-form-invalid');
  await button(page, t('cancel')).click();
  await page.getByTestId('question-row').first().click();
  await picture(page, 'academy/question-form');
});

test('a course, its quiz and its certificate', async ({ page, context }) => {
  const workshop = await openWorkshop();
  await publishCourse(workshop);
  await signIn(page, workshop.operator, '/academy');
  await expect(page.getByTestId('course-card')).toBeVisible();
  await picture(page, 'academy/courses');
  await page.getByTestId('course-card').click();
  await button(page, t('academy:course.start')).click();
  await expect(findPageButton(page, 1, 3)).toBeEnabled();
  await picture(page, 'academy/lesson');
  await button(page, t('academy:lesson.finishAndNext')).click();
  await expect(findPageButton(page, 1, 1)).toBeEnabled();
  await button(page, t('close')).click();
  await picture(page, 'academy/course');

  await context.setOffline(true);
  await button(page, t('academy:course.resume')).click();
  await expect(shown(page, t('academy:lesson.offline'))).toBeVisible();
  await picture(page, 'academy/lesson-offline');
  await context.setOffline(false);
  await button(page, t('retry')).click();
  await button(page, t('academy:lesson.finish')).click();

  await button(page, t('academy:course.takeQuiz')).click();
  await page.getByRole('radio', { name: 'Once a week' }).click();
  await picture(page, 'academy/quiz');
  await answerQuiz(
    page,
    ...Object.values(SAMPLE_QUIZ).map(([, wrong]) => wrong),
  );
  await expect(
    shown(page, t('academy:quiz.attemptsLeft', { count: 2 })),
  ).toBeVisible();
  await picture(page, 'academy/quiz-failed');
  await button(page, t('retry')).click();
  await answerQuiz(
    page,
    ...Object.values(SAMPLE_QUIZ).map(([correct]) => correct),
  );
  await expect(findVisible(page, 'certificate')).toBeVisible();
  await picture(page, 'academy/quiz-passed');

  await page.goto('/academy?tab=certificates');
  const download = page.waitForEvent('download');
  await button(page, t('academy:certificate.share')).click();
  await (
    await download
  ).saveAs(projectPath('screens', 'academy/certificate.pdf'));
  await picture(page, 'academy/certificates');
});
