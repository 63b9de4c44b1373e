import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import { REPLY_STATUSES, type ReplyStatus } from '@models/tickets/TicketStatus';
import type { Choice } from '@ui';

type Option = ReplyStatus | 'keep';

interface StatusChoice {
  options: Choice<Option>[];
  value: Option;
  onChange(option: Option): void;
}

/** The props of a field or dialog that chooses the status after sending. */
export function useReplyStatusChoice(
  status: ReplyStatus | null,
  setStatus: (status: ReplyStatus | null) => void,
): StatusChoice {
  const { t } = useTranslation(['thread', 'common']);
  return {
    options: [
      { value: 'keep', label: t('composer.keepStatus'), icon: 'equal' },
      ...REPLY_STATUSES.map(value => ({
        ...STATUS_LOOKS[value],
        value,
        label: t(`common:status.${value}`),
      })),
    ],
    value: status ?? 'keep',
    onChange: option => setStatus(option === 'keep' ? null : option),
  };
}
