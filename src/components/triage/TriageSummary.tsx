import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { TriageItem } from '@models/triage/TriageItem';
import { glyphs, RecordCard } from '@ui';
import { useSenderLabel } from '@viewmodels/triage/TriageSenderViewModel';
import TriageClock from './TriageClock';

export default function TriageSummary({
  item,
}: {
  item: TriageItem;
}): ReactElement {
  const { t } = useTranslation(['triage', 'common']);
  const { dateTime } = useFormats();
  const sender = useSenderLabel(item);
  return (
    <RecordCard
      id={t(`common:channel.${item.channel}`)}
      title={item.title || t('noSubject')}
      badges={item.state === 'waiting' && <TriageClock clock={item.clock} />}
      facts={[
        {
          label: t('item.from'),
          icon: glyphs.person,
          value: sender,
          wide: true,
        },
        {
          label: t('item.arrived'),
          icon: glyphs.time,
          value: dateTime(item.arrivedAt),
        },
      ]}
    />
  );
}
