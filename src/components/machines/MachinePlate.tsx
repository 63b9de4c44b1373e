import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { Machine } from '@models/machines/Machine';
import { formatPosition, getPosition } from '@models/machines/Position';
import { type Fact, glyphs, RecordCard } from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { POSITION_ICON } from './PositionField';

export default function MachinePlate({
  machine,
}: {
  machine: Machine;
}): ReactElement {
  const { t } = useTranslation('machines');
  const formats = useFormats();
  const { model, customer } = useMachineNames(machine);
  const { serial, customerId, site, installDate, operatingHours } = machine;
  const facts: Fact[] = [
    {
      label: t('field.customer'),
      icon: glyphs.company,
      value: customerId ? customer : t('noCustomer'),
    },
    {
      label: t('field.installDate'),
      icon: glyphs.date,
      value: installDate ? formats.date(installDate) : '',
    },
    { label: t('field.site'), icon: glyphs.place, value: site },
    {
      label: t('field.position'),
      icon: POSITION_ICON,
      value: formatPosition(getPosition(machine)),
    },
    {
      label: t('field.operatingHours'),
      icon: glyphs.time,
      value: operatingHours ? formats.number(operatingHours) : '',
    },
  ];
  return (
    <RecordCard
      id={serial}
      title={model}
      facts={facts.filter(({ value }) => value)}
    />
  );
}
