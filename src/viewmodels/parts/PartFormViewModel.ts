import { pick } from 'es-toolkit';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  createCountTextSchema,
  normalizePrice,
  onHandSchema,
  type Part,
  partFields,
  parts,
} from '@models/parts/Part';
import { addPart, editPart } from '@models/parts/PartOperations';
import { partsByNumber } from '@models/parts/PartSearch';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  type CurrencyChoices,
  DEFAULT_CURRENCY,
  useCurrencyChoices,
  useEditableAmount,
} from '@viewmodels/common/MoneyViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

const formSchema = z
  .object({
    ...partFields,
    price: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(partFields.price),
    onHand: createCountTextSchema(onHandSchema),
  })
  .transform(normalizePrice);

interface PartFormPage {
  isNew: boolean;
  part: LiveRecord<Part>;
  goBack(): void;
}

export function usePartFormPage(): PartFormPage {
  const { partId } = useParams<'PartForm'>();
  return {
    isNew: !partId,
    part: useRecord(parts, partId),
    goBack: useNavigator().goBack,
  };
}

interface PartForm extends CurrencyChoices {
  control: Control<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >;
  guard: LeaveGuard;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

export function usePartForm(part: Part | null): PartForm {
  const { popTo } = useNavigator();
  const otherParts = useList(partsByNumber({ orgId: useMember().orgId })).items;
  const defaultCurrency =
    otherParts.find(other => other.currency)?.currency ?? DEFAULT_CURRENCY;
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    number: part?.number ?? '',
    name: part?.name ?? '',
    price: useEditableAmount(part?.price),
    currency: part?.currency ?? defaultCurrency,
    onHand: '0',
  });
  const currency = useWatch({ control, name: 'currency' }) ?? defaultCurrency;
  const guard = useLeaveGuard(formState.isDirty);
  const adding = useOperation(addPart);
  const editing = useOperation(editPart);
  const { busy, error } = part ? editing : adding;

  // Keeps a price that the ERP or a colleague set while the form was open.
  const isPriceEdited =
    formState.dirtyFields.price || formState.dirtyFields.currency;
  const livePrice = part && !isPriceEdited && pick(part, ['price', 'currency']);

  const submit = handleSubmit(async fields => {
    const outcome = await (part
      ? editing.run({ ...fields, ...livePrice, partId: part.id })
      : adding.run(fields));
    if (outcome.ok) {
      guard.leave(() => popTo('Part', outcome.result));
    }
  });
  return {
    ...useCurrencyChoices(currency),
    control,
    guard,
    submit,
    busy,
    error,
  };
}
