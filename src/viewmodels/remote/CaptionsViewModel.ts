import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import type { RefusalReason } from '@models/common/Refusal';
import type { ArSession } from '@models/remote/ArSession';
import { type Caption, captionsNewestFirst } from '@models/remote/Caption';
import { setCallLanguage } from '@models/remote/RemoteOperations';
import { sideOf } from '@models/tickets/Ticket';
import type { MediaStream } from '@services/device/call/webrtc';
import { CaptionSender } from '@services/remote/captionSender';
import { listenUncached } from '@services/remote/listenUncached';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  useCoverageRefresh,
  useLanguageCoverage,
  useSpokenLanguage,
} from './SpokenLanguageViewModel';

const VISIBLE_CAPTION_COUNT = 10;

export interface CallCaptions {
  /** Oldest first. */
  items: Caption[];
  /** What this user speaks and reads. */
  language: string;
  availability: 'unknown' | 'notSetUp' | 'available';
  /** Why this user's speech is not being captioned, or why their language did not change. */
  error: string | undefined;
  changeLanguage(code: string): void;
  drainRequests(): Promise<void>;
}

function useLatestCaptions(sessionId: string): Caption[] {
  const { database } = useServices();
  const [captions, setCaptions] = useState<Caption[]>([]);
  useEffect(() => {
    const query = {
      ...captionsNewestFirst({ sessionId }),
      pageSize: VISIBLE_CAPTION_COUNT,
    };
    return listenUncached(database, query, latest =>
      setCaptions([...latest].reverse()),
    );
  }, [database, sessionId]);
  return captions;
}

/** `microphone` is null whenever the peer cannot hear it. Nothing is captured then. */
export function useCallCaptions(
  { id: sessionId, machineId, languages }: ArSession,
  microphone: MediaStream | null,
): CallCaptions {
  const { t, i18n } = useTranslation('remote');
  const { api } = useServices();
  useCoverageRefresh();
  const coverage = useLanguageCoverage();
  const [, saveLanguage] = useSpokenLanguage();
  const languageChange = useOperation(setCallLanguage);
  const [failure, setFailure] = useState<RefusalReason | null>(null);
  const [sender] = useState(
    () => new CaptionSender(api, { sessionId, machineId }, setFailure),
  );
  const language = languages[sideOf(useMember())];
  const isCovered = coverage?.speech?.includes(language);

  // A layout effect, so that capture has stopped by the time the screen shows "muted".
  useLayoutEffect(() => {
    if (microphone && isCovered) {
      sender.startCapture(microphone);
    }
    return () => sender.stopCapture();
  }, [sender, microphone, isCovered]);

  const captureError =
    isCovered === false
      ? t('refusals.speechNotCovered')
      : failure && refusalText(i18n, failure);
  const knownAvailability = coverage?.speech ? 'available' : 'notSetUp';
  return {
    items: useLatestCaptions(sessionId),
    language,
    availability: coverage ? knownAvailability : 'unknown',
    error: languageChange.error ?? captureError ?? undefined,
    changeLanguage(code) {
      saveLanguage(code);
      void languageChange.run({ sessionId, language: code });
    },
    drainRequests: () => sender.drainRequests(),
  };
}
