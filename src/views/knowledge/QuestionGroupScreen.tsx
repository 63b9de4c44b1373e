import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import GlossaryTermDialog from '@components/knowledge/GlossaryTermDialog';
import { GLOSSARY_ICON, PIN_ICON } from '@components/knowledge/knowledgeIcons';
import PinCard from '@components/knowledge/PinCard';
import {
  PinArticleDialog,
  PinPassageDialog,
  RemovePinDialog,
} from '@components/knowledge/PinDialogs';
import {
  QuestionExampleCard,
  QuestionGroupHeader,
} from '@components/knowledge/QuestionGroupCards';
import type { QuestionGroup } from '@models/manuals/ChatReview';
import {
  Button,
  DetailFrame,
  glyphs,
  Notice,
  RowCard,
  SectionHeading,
} from '@ui';
import {
  type GroupActions,
  useGroupActions,
  useQuestionGroup,
} from '@viewmodels/knowledge/QuestionGroupViewModel';

export default function QuestionGroupScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const { record: group, phase, retry, goBack } = useQuestionGroup();
  return (
    <DetailFrame
      title={t('group.title')}
      subtitle={group ? t('group.askCount', { count: group.count }) : undefined}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={group && <QuestionGroupHeader group={group} />}
    >
      {group ? (
        <GroupDetails group={group} />
      ) : (
        <AbsentRecord phase={phase} retry={retry} />
      )}
    </DetailFrame>
  );
}

function GroupDetails({ group }: { group: QuestionGroup }): ReactElement {
  const { t } = useTranslation('knowledge');
  const actions = useGroupActions(group);
  const { pin, pinRemoval, dismissal, dialog, closeDialog } = actions;
  const isDismissed = group.state === 'dismissed';
  return (
    <>
      {pin && (
        <>
          <SectionHeading title={t('pins.current')} />
          <PinCard
            pin={pin}
            onRemove={() => pinRemoval.request({ pinId: pin.id })}
          />
        </>
      )}
      <SectionHeading
        title={t(pin ? 'group.replaceActions' : 'group.actions')}
      />
      <AnswerActions {...actions} />
      {!!dismissal.error && <Notice tone="danger" message={dismissal.error} />}
      {group.state !== 'settled' && (
        <Button
          variant="quiet"
          label={t(isDismissed ? 'group.reopen' : 'group.dismiss')}
          busy={dismissal.busy}
          onPress={() => actions.setDismissed(!isDismissed)}
        />
      )}
      {group.examples.length > 0 && (
        <SectionHeading title={t('group.examples')} />
      )}
      {group.examples.map(example => (
        <QuestionExampleCard key={example.turnId} example={example} />
      ))}
      {dialog === 'passage' && (
        <PinPassageDialog group={group} onClose={closeDialog} />
      )}
      {dialog === 'article' && (
        <PinArticleDialog group={group} onClose={closeDialog} />
      )}
      {dialog === 'glossary' && (
        <GlossaryTermDialog
          term={null}
          onSaved={actions.handleTermSaved}
          onClose={closeDialog}
        />
      )}
      <RemovePinDialog removal={pinRemoval} />
    </>
  );
}

function AnswerActions({
  isKnowledgeEnabled,
  isTermSaved,
  openDialog,
  writeArticle,
  openChat,
}: GroupActions): ReactElement {
  const { t } = useTranslation(['knowledge', 'chat']);
  return (
    <>
      <RowCard
        icon={PIN_ICON}
        title={t('group.pinPassage')}
        body={t('group.pinPassageHint')}
        onPress={() => openDialog('passage')}
      />
      {isKnowledgeEnabled && (
        <>
          <RowCard
            icon={glyphs.edit}
            title={t('writeArticle')}
            body={t('group.writeArticleHint')}
            onPress={writeArticle}
          />
          <RowCard
            icon={glyphs.article}
            title={t('group.pinArticle')}
            body={t('group.pinArticleHint')}
            onPress={() => openDialog('article')}
          />
        </>
      )}
      <RowCard
        icon={GLOSSARY_ICON}
        title={t('group.addTerm')}
        body={t('group.addTermHint')}
        onPress={() => openDialog('glossary')}
      />
      {isTermSaved && (
        <Notice
          tone="success"
          message={t('group.termSaved')}
          action={{ label: t('chat:title'), onPress: openChat }}
        />
      )}
    </>
  );
}
