import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import BackButtonOverride from '@components/common/BackButtonOverride';
import { MAP_LIMITS, type MapOption } from '@models/decisionMaps/DecisionMap';
import type { RunTrace } from '@models/decisionMaps/MapRun';
import {
  Button,
  Card,
  ChoiceRow,
  DetailFrame,
  type FrameProps,
  glyphs,
  IconButton,
  useAnnouncement,
} from '@ui';
import NodeHeroCard from './NodeHeroCard';

interface Props extends Pick<FrameProps, 'title' | 'subtitle'> {
  trace: RunTrace;
  choices: number[];
  onChange(choices: number[]): void;
  onClose(): void;
  /** Only a draft has options that lead nowhere. */
  isDangling?(option: MapOption): boolean;
  notice?: ReactNode;
  /** The actions at an outcome. */
  children: ReactNode;
}

/** One step of a run. Back, in the header and on Android, undoes the last answer. */
export default function RunnerFrame({
  trace: { steps, current },
  choices,
  onChange,
  onClose,
  isDangling,
  notice,
  children,
  ...frame
}: Props): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const stepNumber = steps.length + 1;
  const hasAnswers = steps.length > 0;
  const undoAnswer = (): void => onChange(choices.slice(0, -1));
  const caption = current.outcome
    ? t(`kind.${current.outcome}`)
    : t('step', { number: stepNumber });

  useAnnouncement(`${caption}. ${current.text}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepNumber]);

  return (
    <DetailFrame
      {...frame}
      scrollRef={scrollRef}
      onBack={hasAnswers ? undoAnswer : onClose}
      actions={
        hasAnswers && (
          <IconButton
            variant="onHeader"
            icon={glyphs.close}
            label={t('common:close')}
            onPress={onClose}
          />
        )
      }
    >
      {hasAnswers && <BackButtonOverride onPress={undoAnswer} />}
      {notice}
      <NodeHeroCard node={current} caption={caption} />
      {current.options.length > 0 && (
        <Card>
          {current.options.map((option, index) => (
            <ChoiceRow
              key={option.label}
              icon={glyphs.forward}
              label={option.label}
              detail={
                isDangling?.(option) ? t('node.deletedTarget') : undefined
              }
              disabled={
                isDangling?.(option) || stepNumber >= MAP_LIMITS.pathLength
              }
              onPress={() => onChange([...choices, index])}
            />
          ))}
        </Card>
      )}
      {current.outcome && children}
      {hasAnswers && (
        <Button
          variant="link"
          icon="restart"
          label={t('runner.restart')}
          onPress={() => onChange([])}
        />
      )}
    </DetailFrame>
  );
}
