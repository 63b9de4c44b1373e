import { type PinnedAnswer, pinsNewestFirst } from '@models/manuals/ChatReview';
import { removePin } from '@models/manuals/ChatReviewOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface PinList {
  list: LiveList<PinnedAnswer>;
  removal: Confirmation<{ pinId: string }>;
  openGroup(groupId: string): void;
  goBack(): void;
}

export function usePins(): PinList {
  const navigator = useNavigator();
  return {
    list: useList(pinsNewestFirst({ orgId: useMember().orgId })),
    removal: useConfirmation(removePin),
    openGroup: groupId => navigator.navigate('QuestionGroup', { groupId }),
    goBack: navigator.goBack,
  };
}
