import { useState } from 'react';
import {
  groupsMostAskedFirst,
  type GroupState,
  type QuestionGroup,
} from '@models/manuals/ChatReview';
import { useNavigator } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface QuestionGroupList {
  list: LiveList<QuestionGroup>;
  state: GroupState;
  setState(state: GroupState): void;
  modelId: string | undefined;
  setModelId(modelId?: string): void;
  openGroup(groupId: string): void;
  openPins(): void;
  openGlossary(): void;
  goBack(): void;
}

export function useQuestionGroups(): QuestionGroupList {
  const navigator = useNavigator();
  const { orgId } = useMember();
  const [state, setState] = useState<GroupState>('open');
  const [modelId, setModelId] = useState<string>();
  return {
    list: useList(groupsMostAskedFirst({ orgId, state, modelId })),
    state,
    setState,
    modelId,
    setModelId,
    openGroup: groupId => navigator.navigate('QuestionGroup', { groupId }),
    openPins: () => navigator.navigate('Pins'),
    openGlossary: () => navigator.navigate('Glossary'),
    goBack: navigator.goBack,
  };
}
