import type { ReactElement } from 'react';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { ChoiceRow } from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { machineDirectory } from '@viewmodels/machines/PickerViewModel';
import type { DirectoryRowProps } from './DirectoryDialog';
import DirectorySelect, { type SelectOneProps } from './DirectorySelect';

interface Props extends SelectOneProps {
  /** Offers staff only this customer's machines; null, those with no customer. */
  customerId?: string | null;
}

/** Picks a machine that is in service. */
export default function MachineSelect({
  value,
  onChange,
  customerId,
  ...field
}: Props): ReactElement {
  return (
    <DirectorySelect
      {...field}
      kind="machine"
      directory={machineDirectory(IN_SERVICE, { customerId })}
      Row={MachineRow}
      chosen={value ? [value] : []}
      onPick={onChange}
    />
  );
}

export function MachineRow({
  record,
  ...row
}: DirectoryRowProps<Machine>): ReactElement {
  const { model, customer, showsCustomer } = useMachineNames(record);
  const detail = [model, showsCustomer ? customer : record.site];
  return <ChoiceRow {...row} detail={detail.filter(Boolean).join(' · ')} />;
}
