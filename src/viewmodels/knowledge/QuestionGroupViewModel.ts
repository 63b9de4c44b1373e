import { useState } from 'react';
import {
  type PinnedAnswer,
  pins,
  type QuestionGroup,
  questionGroups,
} from '@models/manuals/ChatReview';
import { dismissGroup, removePin } from '@models/manuals/ChatReviewOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

export function useQuestionGroup(): LiveRecord<QuestionGroup> & {
  goBack(): void;
} {
  const { groupId } = useParams<'QuestionGroup'>();
  return {
    ...useRecord(questionGroups, groupId),
    goBack: useNavigator().goBack,
  };
}

type DialogName = 'passage' | 'article' | 'glossary';

export interface GroupActions {
  pin: PinnedAnswer | null;
  pinRemoval: Confirmation<{ pinId: string }>;
  isKnowledgeEnabled: boolean;
  dialog: DialogName | null;
  openDialog(name: DialogName): void;
  closeDialog(): void;
  writeArticle(): void;
  openChat(): void;
  isTermSaved: boolean;
  handleTermSaved(): void;
  setDismissed(dismissed: boolean): void;
  dismissal: { busy: boolean; error: string | undefined };
}

export function useGroupActions({
  id: groupId,
  modelId,
  pinId,
}: QuestionGroup): GroupActions {
  const navigator = useNavigator();
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const [isTermSaved, setIsTermSaved] = useState(false);
  const dismissal = useOperation(dismissGroup);
  return {
    pin: useRecord(pins, pinId).record,
    pinRemoval: useConfirmation(removePin),
    isKnowledgeEnabled:
      useOrganization()?.enabledModules.includes('knowledge') ?? false,
    dialog,
    openDialog: setDialog,
    closeDialog: () => setDialog(null),
    writeArticle: () => navigator.navigate('ArticleEditor', { groupId }),
    openChat: () => navigator.navigate('ManualChat', { modelId }),
    isTermSaved,
    handleTermSaved() {
      setDialog(null);
      setIsTermSaved(true);
    },
    setDismissed: dismissed => dismissal.run({ groupId, dismissed }),
    dismissal,
  };
}
