import type { LessonKind } from '@models/academy/Course';
import { glyphs, type IconName } from '@ui';

export const ACADEMY_ICONS = {
  course: 'school-outline',
  quiz: 'format-list-checks',
  certificate: 'certificate-outline',
  learners: 'account-group-outline',
} satisfies Record<string, IconName>;

export const LESSON_ICONS: Record<LessonKind, IconName> = {
  video: 'play-circle-outline',
  pdf: glyphs.document,
};
