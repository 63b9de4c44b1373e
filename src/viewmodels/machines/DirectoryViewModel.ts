import { type InputOf, mayRun } from '@models/common/Operation';
import { type Customer, customers } from '@models/machines/Customer';
import {
  deleteCustomer,
  deleteMachineModel,
  editCustomer,
  renameMachineModel,
} from '@models/machines/DirectoryOperations';
import { machineModels } from '@models/machines/MachineModel';
import {
  addCustomer,
  addMachineModel,
} from '@models/machines/MachineOperations';
import type { Named } from '@models/machines/Named';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type DialogForm,
  type NameEditor,
  useDialogForm,
  useNameEditor,
} from '@viewmodels/common/DialogFormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  customerDirectory,
  type DirectorySearch,
  modelDirectory,
  useDirectorySearch,
} from './PickerViewModel';

const KINDS = {
  model: {
    directory: modelDirectory,
    add: addMachineModel,
    remove: deleteMachineModel,
    screen: 'Model',
  },
  customer: {
    directory: customerDirectory,
    add: addCustomer,
    remove: deleteCustomer,
    screen: 'Customer',
  },
} as const;
export type DirectoryKind = keyof typeof KINDS;

interface DirectoryList extends DirectorySearch<Named> {
  /** Saving opens the new record, or the existing one of that name. */
  adder: NameEditor;
  open(record: { id: string }): void;
  goBack(): void;
}

export function useDirectoryList(kind: DirectoryKind): DirectoryList {
  const navigator = useNavigator();
  const { directory, add, screen } = KINDS[kind];
  const open = ({ id }: { id: string }): void =>
    navigator.navigate(screen, { id });
  return {
    ...useDirectorySearch<Named>(directory),
    adder: useNameEditor('', useOperation(add), open),
    open,
    goBack: navigator.goBack,
  };
}

interface RecordActions {
  /** Null for a member who may not delete the record. */
  deletion: Confirmation<{ id: string }> | null;
  goBack(): void;
}

export function useDirectoryRecordActions(kind: DirectoryKind): RecordActions {
  const { goBack } = useNavigator();
  const { remove } = KINDS[kind];
  const deletion = useConfirmation(remove, () => goBack());
  return { deletion: mayRun(useMember(), remove) ? deletion : null, goBack };
}

export function useModel(): {
  id: string;
  model: LiveRecord<Named>;
  editor: NameEditor;
} {
  const { id } = useParams<'Model'>();
  const model = useRecord(machineModels, id);
  const renaming = useOperation(renameMachineModel);
  const editor = useNameEditor(model.record?.name ?? '', {
    ...renaming,
    run: ({ name }) => renaming.run({ id, name }),
  });
  return { id, model, editor };
}

export function useCustomer(): {
  id: string;
  customer: LiveRecord<Customer>;
  editor: DialogForm<InputOf<typeof editCustomer>>;
} {
  const { id } = useParams<'Customer'>();
  const customer = useRecord(customers, id);
  const editor = useDialogForm(
    editCustomer.payload,
    {
      id,
      name: customer.record?.name ?? '',
      erpRef: customer.record?.erpRef ?? '',
    },
    useOperation(editCustomer),
  );
  return { id, customer, editor };
}
