import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { refusalText } from '@i18n/messages';
import { isStaff } from '@models/accounts/Access';
import { mayRun } from '@models/common/Operation';
import { findStarters } from '@models/manuals/ChatOperations';
import { addDocument } from '@models/manuals/DocumentOperations';
import { useNavigator } from '@navigation/hooks';
import { useIsOnline, useMember } from '@viewmodels/common/SessionViewModel';
import { type Asking, useAsking } from './AskingViewModel';
import { type ChosenPlace, useChatPlace } from './ChatPlaceViewModel';
import { useFreshRequest } from './FreshRequestViewModel';
import { type Lapses, useLapses } from './LapsesViewModel';

/** Why nothing can be asked here, and what to do instead. */
export interface Obstacle {
  isLocked: boolean;
  title: string;
  message: string;
  action: { label: string; onPress(): void } | undefined;
}

export interface Chat {
  place: ChosenPlace | null;
  mayChooseModel: boolean;
  choose(place: { machineId: string } | { modelId: string }): void;
  obstacle: Obstacle | null;
  /** Questions that these manuals are known to answer. */
  starters: string[];
  asking: Asking;
  /** Null while no question can be sent. Its identity is stable, so typing re-renders no turn. */
  askAgain: ((question: string) => void) | null;
  lapses: Lapses;
  isOnline: boolean;
  goBack(): void;
}

function useObstacle(
  place: ChosenPlace | null,
  hasSources: boolean,
): Obstacle | null {
  const { t, i18n } = useTranslation(['chat', 'documents']);
  const { navigate } = useNavigator();
  const member = useMember();
  const { machineId, modelId } = place?.ids ?? {};
  const code = place?.barrier;
  const openTicket = machineId
    ? {
        label: t('openTicket'),
        onPress: () => navigate('NewTicket', { machineId }),
      }
    : undefined;

  if (code) {
    const hasRemedy = code === 'claimUnconfirmed' || code === 'notInPlan';
    return {
      isLocked: true,
      title: hasRemedy ? t(`barred.${code}.title`) : t('barred.title'),
      message: hasRemedy
        ? t(`barred.${code}.message`)
        : refusalText(i18n, { code, values: {} }),
      action: hasRemedy ? openTicket : undefined,
    };
  }
  if (hasSources || !modelId) {
    return null;
  }
  const upload = {
    label: t('documents:upload'),
    onPress: () => navigate('DocumentForm', { modelId }),
  };
  return {
    isLocked: false,
    title: t('noManuals.title'),
    message: t(`noManuals.${member.role}`),
    action: mayRun(member, addDocument) ? upload : openTicket,
  };
}

export function useChat(): Chat {
  const navigator = useNavigator();
  const place = useChatPlace();
  const open = place?.phase === 'ready' && !place.barrier ? place.ids : null;
  const asking = useAsking(open);
  const { result: shelf } = useFreshRequest(findStarters, open);
  const obstacle = useObstacle(place, shelf?.hasSources ?? true);
  const isOnline = useIsOnline();
  const askAgain = useLatestCallback(asking.ask);
  const canAsk = open !== null && !obstacle && isOnline && !asking.busy;
  return {
    place,
    mayChooseModel: isStaff(useMember()),
    choose: chosen => navigator.push('ManualChat', chosen),
    obstacle,
    starters: shelf?.questions ?? [],
    asking,
    askAgain: canAsk ? askAgain : null,
    lapses: useLapses(open, asking.conversationId, asking.turns.items),
    isOnline,
    goBack: navigator.goBack,
  };
}
