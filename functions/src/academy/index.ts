import { courses } from '@models/academy/Course';
import { readLessonSnippets } from '@models/academy/LearningOperations';
import { handleSnippets } from '@server/manuals/library/snippets';
import type { Subject } from '@server/pipeline/subject';
import { certificateHandler } from './certificate';
import { courseHandlers } from './courseHandlers';
import { requireLessonAccess } from './courseRecords';
import { lessonHandlers } from './lessonHandlers';
import { progressHandler } from './progress';
import { quizHandlers } from './quiz';

export const academy: Subject = {
  handlers: [
    ...courseHandlers,
    ...lessonHandlers,
    ...quizHandlers,
    progressHandler,
    certificateHandler,
    handleSnippets(readLessonSnippets, requireLessonAccess),
  ],
  fileAccess: { [courses.name]: requireLessonAccess },
};
