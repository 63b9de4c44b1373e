import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import CertificateCard from '@components/academy/CertificateCard';
import AbsentRecord from '@components/common/AbsentRecord';
import BackButtonOverride from '@components/common/BackButtonOverride';
import ConnectionBanner from '@components/common/ConnectionBanner';
import RecordGate from '@components/common/RecordGate';
import ActionPair from '@components/machines/ActionPair';
import { useFormats } from '@i18n/formats';
import type { CourseListing } from '@models/academy/Course';
import {
  ChoiceRow,
  DetailFrame,
  EmptyState,
  FormCard,
  type FrameProps,
  glyphs,
  layout,
  Notice,
  ProgressBar,
  Text,
} from '@ui';
import {
  type RouteCourse,
  useRouteCourse,
} from '@viewmodels/academy/CourseViewModel';
import {
  type Quiz,
  type QuizStep,
  useQuiz,
} from '@viewmodels/academy/QuizViewModel';

export default function QuizScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const source = useRouteCourse();
  return (
    <RecordGate source={source} title={t('quiz.title')}>
      {course => <QuizPage {...source} course={course} />}
    </RecordGate>
  );
}

function QuizPage({
  course,
  enrolment,
  goBack,
}: RouteCourse & { course: CourseListing }): ReactElement {
  const { t } = useTranslation('academy');
  const quiz = useQuiz(course, enrolment);
  const { step, result, allowance } = quiz;
  const frame = {
    title: t('quiz.title'),
    subtitle: course.title,
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  // The listener may report the last attempt before its result arrives.
  const canAnswer = !result && (allowance.remaining > 0 || quiz.busy);
  return step && canAnswer ? (
    <QuestionPage key={step.question.id} {...frame} quiz={quiz} step={step} />
  ) : (
    <DetailFrame {...frame}>
      <QuizStatus quiz={quiz} passMark={course.passMark} />
      {enrolment?.completed && <CertificateCard enrolment={enrolment} />}
    </DetailFrame>
  );
}

function QuestionPage({
  quiz: { busy, error },
  step,
  ...frame
}: FrameProps & { quiz: Quiz; step: QuizStep }): ReactElement {
  const { t } = useTranslation('academy');
  const { question, questionCount, showPrevious } = step;
  const number = step.index + 1;
  const position = t('quiz.position', { number, total: questionCount });
  return (
    <DetailFrame
      {...frame}
      footer={
        <ActionPair
          second={
            showPrevious && { label: t('quiz.previous'), onPress: showPrevious }
          }
          main={{
            label: t(number < questionCount ? 'quiz.next' : 'quiz.submit'),
            disabled: !step.chosenOption,
            busy,
            onPress: step.advance,
          }}
        />
      }
    >
      {showPrevious && <BackButtonOverride onPress={showPrevious} />}
      {!!error && <Notice tone="danger" message={error} />}
      <FormCard>
        <Text variant="overline">{position}</Text>
        <ProgressBar label={position} value={number / questionCount} />
        <Text role="heading" aria-level={2} variant="bar">
          {question.text}
        </Text>
        <View role="radiogroup" aria-label={question.text} style={layout.stack}>
          {question.options.map(option => (
            <ChoiceRow
              key={option}
              role="radio"
              label={option}
              selected={option === step.chosenOption}
              // Green would read as "correct".
              selectedTone="info"
              disabled={busy}
              onPress={() => step.chooseOption(option)}
            />
          ))}
        </View>
      </FormCard>
    </DetailFrame>
  );
}

function QuizStatus({
  quiz: { result, allowance, request, restart },
  passMark,
}: {
  quiz: Quiz;
  passMark: number;
}): ReactElement {
  const { t } = useTranslation(['academy', 'common']);
  const { dateTime } = useFormats();
  const { remaining, nextAttemptAt } = allowance;
  const attemptsText = nextAttemptAt
    ? t('quiz.nextAttempt', { time: dateTime(nextAttemptAt) })
    : t('quiz.attemptsLeft', { count: remaining });
  const scoreText = t('quiz.score', { score: result?.score, passMark });

  if (result?.passed) {
    return (
      <EmptyState
        icon={glyphs.success}
        tone="success"
        title={t('quiz.passed')}
        message={scoreText}
      />
    );
  }
  if (result) {
    return (
      <EmptyState
        icon={glyphs.warning}
        tone="warning"
        title={t('quiz.failed')}
        message={`${scoreText} ${attemptsText}`}
        action={
          remaining > 0
            ? { icon: glyphs.retry, label: t('common:retry'), onPress: restart }
            : undefined
        }
      />
    );
  }
  return remaining === 0 || request.isRefused ? (
    <EmptyState
      icon={glyphs.locked}
      title={t('quiz.locked')}
      message={request.isRefused ? request.error : attemptsText}
    />
  ) : (
    <AbsentRecord phase={request.phase} retry={request.retry} />
  );
}
