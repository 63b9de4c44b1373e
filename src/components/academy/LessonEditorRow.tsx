import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import NameDialog from '@components/common/NameDialog';
import { useFormats } from '@i18n/formats';
import type { Course, Lesson } from '@models/academy/Course';
import { dotted } from '@models/history/EventWording';
import {
  type Choice,
  ChoiceDialog,
  ConfirmDialog,
  glyphs,
  IconButton,
  Notice,
  RowCard,
} from '@ui';
import { useLessonActions } from '@viewmodels/academy/CourseEditorViewModel';
import { LESSON_ICONS } from './academyIcons';

interface Props {
  course: Course;
  lesson: Lesson;
  onPress(): void;
}

export default function LessonEditorRow({
  course,
  lesson,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { fileSize } = useFormats();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const actions = useLessonActions(course.id, lesson);
  const { title, kind, file } = lesson;
  const index = course.lessons.indexOf(lesson);
  const commands = {
    moveUp: () => actions.moveTo(index - 1),
    moveDown: () => actions.moveTo(index + 1),
    rename: actions.renaming.open,
    delete: actions.requestDeletion,
  };
  const options: Choice<keyof typeof commands>[] = [
    {
      value: 'moveUp',
      icon: 'arrow-up',
      label: t('editor.moveUp'),
      disabled: index === 0,
    },
    {
      value: 'moveDown',
      icon: 'arrow-down',
      label: t('editor.moveDown'),
      disabled: index === course.lessons.length - 1,
    },
    { value: 'rename', icon: glyphs.edit, label: t('editor.rename') },
    {
      value: 'delete',
      icon: glyphs.remove,
      tone: 'danger',
      label: t('common:delete'),
    },
  ];
  return (
    <>
      <RowCard
        testID="lesson-row"
        icon={LESSON_ICONS[kind]}
        title={`${index + 1}. ${title}`}
        body={dotted(t(`kind.${kind}`), fileSize(file.size))}
        onPress={onPress}
        trailing={
          <IconButton
            icon={glyphs.more}
            label={t('editor.lessonActions', { title })}
            onPress={() => setMenuOpen(true)}
          />
        }
      />
      {!!actions.moveError && (
        <Notice tone="danger" message={actions.moveError} />
      )}
      <ChoiceDialog
        visible={isMenuOpen}
        title={title}
        options={options}
        onChange={command => commands[command]()}
        onClose={() => setMenuOpen(false)}
      />
      <NameDialog
        editor={actions.renaming}
        title={t('editor.rename')}
        label={t('form.title')}
        hint={file.name}
      />
      <ConfirmDialog
        {...actions.deletionDialog}
        destructive
        title={t('editor.deleteLessonTitle')}
        message={t('editor.deleteLessonMessage')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
