import {
  addLesson,
  saveCourse,
  saveQuestion,
  setCoursePublished,
} from '@models/academy/CourseOperations';
import { storeFile } from '@server/media/attachments';
import type { Server } from '@server/server';
import type { Actor } from './actors';
import { manualPdf } from './manualPdf';

/** One page per entry. */
const LESSON_PAGES = {
  'Before each shift': [
    'Test the light curtain with the test rod.',
    'Check that the oil is between the marks of the sight glass.',
    'Look under the press for leaks.',
  ],
  'Changing a tool': [
    'Insert the ram safety block before you reach into the tool space.',
  ],
};

/** The first option of each question is the correct one. */
export const SAMPLE_QUIZ = {
  'How often is the light curtain tested?': [
    'Before each shift',
    'Once a week',
    'Once a year',
  ],
  'What secures the ram during a tool change?': [
    'The safety block',
    'The hydraulic pressure',
    'The emergency stop',
  ],
  'What is the light curtain tested with?': [
    'The test rod',
    'A hand',
    'A torch',
  ],
  'Where must the oil stand in the sight glass?': [
    'Between the marks',
    'Above the upper mark',
    'Below the lower mark',
  ],
  'Where do you look for leaks?': [
    'Under the press',
    'In the control cabinet',
    'On the panel',
  ],
};

export async function addSampleCourse(
  server: Server,
  admin: Actor,
  modelIds: string[],
): Promise<{ courseId: string; lessonIds: string[] }> {
  const { courseId } = await admin.run(saveCourse, {
    title: 'Operating the press safely',
    description: 'Daily checks and tool changes, for new operators.',
    modelIds,
    passMark: 80,
  });
  const lessonIds: string[] = [];
  for (const [title, pages] of Object.entries(LESSON_PAGES)) {
    const fileKey = await storeFile(server, admin, {
      name: `${title}.pdf`,
      contentType: 'application/pdf',
      bytes: await manualPdf(pages.map(text => [{ heading: title }, text])),
    });
    const { lessonId } = await admin.run(addLesson, {
      courseId,
      title,
      fileKey,
    });
    lessonIds.push(lessonId);
  }
  for (const [text, labels] of Object.entries(SAMPLE_QUIZ)) {
    const options = labels.map(label => ({ label }));
    await admin.run(saveQuestion, { courseId, text, options, correctIndex: 0 });
  }
  await admin.run(setCoursePublished, { courseId, published: true });
  return { courseId, lessonIds };
}
