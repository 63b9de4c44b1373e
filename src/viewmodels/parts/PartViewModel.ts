import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createCountTextSchema, type Part, parts } from '@models/parts/Part';
import { countPart, restockPart } from '@models/parts/PartOperations';
import {
  type MovementSource,
  movementsNewestFirst,
  type StockMovement,
} from '@models/parts/StockMovement';
import { useNavigator, useParams } from '@navigation/hooks';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

const STOCK_OPERATIONS = { restock: restockPart, count: countPart };
export type StockAction = keyof typeof STOCK_OPERATIONS;

interface PartPage {
  part: LiveRecord<Part>;
  movements: LiveList<StockMovement>;
  /** The action whose dialog is open. */
  stockAction: StockAction | null;
  setStockAction(action: StockAction | null): void;
  editPart(): void;
  goBack(): void;
}

export function usePartPage(): PartPage {
  const { navigate, goBack } = useNavigator();
  const { partId } = useParams<'Part'>();
  const part = useRecord(parts, partId);
  const [stockAction, setStockAction] = useState<StockAction | null>(null);
  return {
    part,
    movements: useList(part.record && movementsNewestFirst({ partId })),
    stockAction,
    setStockAction,
    editPart: () => navigate('PartForm', { partId }),
    goBack,
  };
}

interface StockForm {
  control: Control<
    { quantity: string; note?: string },
    unknown,
    { quantity: number; note: string }
  >;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

export function useStockForm(
  action: StockAction,
  partId: string,
  onSaved: () => void,
): StockForm {
  const operation = STOCK_OPERATIONS[action];
  const { quantity, note } = operation.payload.shape;
  const { run, busy, error } = useOperation(operation);
  const { control, handleSubmit } = useSchemaForm(
    z.object({ quantity: createCountTextSchema(quantity), note }),
    { quantity: '', note: '' },
  );
  const submit = handleSubmit(async fields => {
    if ((await run({ ...fields, partId })).ok) {
      onSaved();
    }
  });
  return { control, submit, busy, error };
}

/** Undefined without a source, and while its module is off. */
export function useSourceOpener(
  source: MovementSource | null,
): (() => void) | undefined {
  const { navigate } = useNavigator();
  const modules = useOrganization()?.enabledModules ?? [];
  if (source?.type === 'order' && modules.includes('parts')) {
    return () => navigate('Order', { orderId: source.id });
  }
  if (source?.type === 'workOrder' && modules.includes('maintenance')) {
    return () => navigate('WorkOrder', { workOrderId: source.id });
  }
  return undefined;
}
