import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NameDialog from '@components/common/NameDialog';
import type { MapDraft } from '@models/decisionMaps/DecisionMap';
import type { MapProblem } from '@models/decisionMaps/MapValidation';
import { ChoiceRow, ConfirmDialog, Dialog, glyphs } from '@ui';
import type { MapEditor } from '@viewmodels/decisionMaps/MapEditorViewModel';

interface Props {
  draft: MapDraft;
  editor: MapEditor;
  onOpenNode(nodeId: string): void;
}

const PROBLEMS_SHOWN = 50;

function ProblemsDialog({ editor, onOpenNode }: Props): ReactElement {
  const { t } = useTranslation('decisionMaps');

  function describeProblem(problem: MapProblem): string {
    const number = problem.nodeId;
    switch (problem.kind) {
      case 'danglingLink':
        return t('problem.danglingLink', { number, label: problem.label });
      case 'closedLoop':
        return t('problem.closedLoop', {
          count: problem.loopIds.length,
          numbers: problem.loopIds.join(', '),
        });
      default:
        return t(`problem.${problem.kind}`, { number });
    }
  }

  return (
    <Dialog
      visible={editor.showsProblems}
      title={t('problem.title', { count: editor.problems.length })}
      message={t('problem.hint')}
      onClose={editor.hideProblems}
    >
      {editor.problems.slice(0, PROBLEMS_SHOWN).map((problem, index) => (
        <ChoiceRow
          key={index}
          icon={glyphs.error}
          tone="danger"
          label={describeProblem(problem)}
          onPress={() => {
            editor.hideProblems();
            onOpenNode(problem.nodeId);
          }}
        />
      ))}
    </Dialog>
  );
}

export default function MapEditorDialogs(props: Props): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'common']);
  const { draft, editor } = props;
  return (
    <>
      <ProblemsDialog {...props} />
      <ConfirmDialog
        {...editor.publication.dialog}
        icon={glyphs.upload}
        title={t('editor.publishTitle', { version: draft.lastVersion + 1 })}
        message={t('editor.publishMessage')}
        confirmLabel={t('editor.publish')}
      />
      <ConfirmDialog
        {...editor.withdrawal.dialog}
        destructive
        icon="eye-off-outline"
        title={t('editor.withdrawTitle')}
        message={t('editor.withdrawMessage')}
        confirmLabel={t('editor.withdraw')}
      />
      <ConfirmDialog
        {...editor.deletion.dialog}
        destructive
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
      <NameDialog
        editor={editor.renaming}
        title={t('editor.rename')}
        label={t('form.title')}
        hint={t('form.titleHint')}
      />
    </>
  );
}
