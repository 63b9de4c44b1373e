import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import CustomerSelect from '@components/machines/CustomerSelect';
import MachineCard from '@components/machines/MachineCard';
import MachineListMenu from '@components/machines/MachineListMenu';
import ModelSelect from '@components/machines/ModelSelect';
import { SERIAL_LENGTH } from '@models/machines/Machine';
import {
  Button,
  ChipRow,
  type EmptyStateProps,
  FieldRow,
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
  SearchField,
  sizes,
} from '@ui';
import { countLabel } from '@viewmodels/common/CountViewModel';
import {
  MACHINE_GROUPS,
  type Machines,
  useMachines,
} from '@viewmodels/machines/MachinesViewModel';
import { useRegistrationOffer } from '@viewmodels/machines/RegistrationViewModel';

export default function MachinesScreen(): ReactElement {
  const { t } = useTranslation('machines');
  const machines = useMachines();
  const { filter, setFilter, counts } = machines;
  const { action: register } = useRegistrationOffer();
  const groups = MACHINE_GROUPS.map(value => ({
    value,
    label: t(`list.group.${value}`),
    count: counts[value] && countLabel(counts[value]),
  }));

  return (
    <ListFrame
      body="list"
      title={t('list.title')}
      onBack={machines.goBack}
      banner={<ConnectionBanner />}
      actions={
        <>
          {machines.mayFilter && (
            <IconButton
              variant="onHeader"
              icon={filter ? 'filter-variant-remove' : glyphs.filter}
              label={t(filter ? 'list.clearFilters' : 'list.filter')}
              onPress={() => setFilter(filter ? null : {})}
            />
          )}
          <MachineListMenu filter={filter} />
        </>
      }
      footer={register && <Button {...register} icon={glyphs.add} />}
      summary={
        <SearchField
          label={t('picker.machine.search')}
          autoCapitalize="characters"
          maxLength={SERIAL_LENGTH}
          value={machines.text}
          onChangeText={machines.setText}
        >
          <IconButton
            variant="primary"
            size={sizes.field}
            icon={glyphs.scan}
            label={t('scanner.title')}
            onPress={machines.scan}
          />
        </SearchField>
      }
    >
      <PagedList
        list={machines.matches}
        keyOf={machine => machine.id}
        renderItem={machine => (
          <MachineCard
            machine={machine}
            onPress={() => machines.open(machine)}
          />
        )}
        empty={useWhyEmpty(machines)}
        header={
          <>
            <ChipRow
              label={t('list.title')}
              options={groups}
              value={machines.group}
              onChange={machines.setGroup}
            />
            {filter && <Filters {...machines} />}
          </>
        }
      />
    </ListFrame>
  );
}

function Filters({ filter, setFilter }: Machines): ReactElement {
  const { t } = useTranslation('machines');
  const filterBy = (field: 'customerId' | 'modelId') => ({
    existingOnly: true,
    placeholder: t('list.all'),
    value: filter?.[field],
    onChange: (id: string) => setFilter({ ...filter, [field]: id }),
    onClear: () => setFilter({ ...filter, [field]: undefined }),
  });
  return (
    <FieldRow>
      <CustomerSelect {...filterBy('customerId')} />
      <ModelSelect {...filterBy('modelId')} />
    </FieldRow>
  );
}

function useWhyEmpty({ text, group, filter }: Machines): EmptyStateProps {
  const { t } = useTranslation('machines');
  const { title, message } = useRegistrationOffer();
  const isNarrowed = text.trim() || filter?.customerId || filter?.modelId;
  const reason = isNarrowed ? 'noMatch' : group;
  return reason === 'inService'
    ? { title, message, icon: glyphs.machine }
    : {
        icon: isNarrowed ? glyphs.search : glyphs.empty,
        title: t(`list.${reason}.title`),
        message: t(`list.${reason}.message`),
      };
}
