import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import {
  type MapDraft,
  mapDraftsByTitle,
} from '@models/decisionMaps/DecisionMap';
import { createMap, mapFormSchema } from '@models/decisionMaps/MapOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface MapDrafts {
  list: LiveList<MapDraft>;
  addMap(): void;
  openEditor(mapId: string): void;
  goBack(): void;
}

export function useMapDrafts(): MapDrafts {
  const navigator = useNavigator();
  return {
    list: useList(mapDraftsByTitle({ orgId: useMember().orgId })),
    addMap: () => navigator.navigate('NewMap'),
    openEditor: mapId => navigator.navigate('MapEditor', { mapId }),
    goBack: navigator.goBack,
  };
}

export interface NewMapForm {
  control: Control<z.output<typeof mapFormSchema>>;
  submitForm(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  goBack(): void;
}

export function useNewMapForm(): NewMapForm {
  const navigator = useNavigator();
  const { control, formState, handleSubmit } = useSchemaForm(mapFormSchema, {
    title: '',
    modelId: '',
  });
  const guard = useLeaveGuard(formState.isDirty);
  const { run, busy, error } = useOperation(createMap);
  const submitForm = handleSubmit(async values => {
    const outcome = await run(values);
    if (outcome.ok) {
      guard.leave(() => navigator.replace('MapEditor', outcome.result));
    }
  });
  return { control, submitForm, busy, error, guard, goBack: navigator.goBack };
}
