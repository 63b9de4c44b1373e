import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { Refusal } from '@models/common/Refusal';
import { translateMessage } from '@models/remote/RemoteOperations';
import { useTask } from '@viewmodels/common/OperationViewModel';

export interface TranslationSubject {
  ticketId: string;
  /** Null for the ticket's description. */
  messageId: string | null;
  /** Set where the language is known, as in a call. The text is then translated without a tap. */
  source?: string;
}

interface MessageTranslation {
  text: string | null;
  busy: boolean;
  error: string | undefined;
  requestTranslation(): void;
}

/** Key the caller by the subject. A translation is never stored, so it cannot outlive a redaction. */
export function useMessageTranslation(
  subject: TranslationSubject,
  target: string,
): MessageTranslation {
  const { api } = useServices();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [isRequested, setIsRequested] = useState(subject.source !== undefined);
  const { run, busy, error } = useTask(async () => {
    setIsRequested(true);
    const result = await api.call(translateMessage, { ...subject, target });
    if (result.failure) {
      throw new Refusal(result.failure);
    }
    setTexts(current => ({ ...current, [target]: result.text }));
  });

  const refreshTranslation = useEffectEvent(() => isRequested && run());
  useEffect(() => {
    void refreshTranslation();
  }, [target]);

  return { text: texts[target] ?? null, busy, error, requestTranslation: run };
}
