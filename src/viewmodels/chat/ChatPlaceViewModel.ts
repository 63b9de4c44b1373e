import { isStaff, scopeOf } from '@models/accounts/Access';
import type { RefusalCode } from '@models/common/Refusal';
import { IN_SERVICE, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { conversations } from '@models/manuals/Chat';
import type { ChatPlace } from '@models/manuals/ChatOperations';
import { moduleBarrier } from '@models/plans/Entitlement';
import { useParams } from '@navigation/hooks';
import {
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export interface ChosenPlace extends Omit<LiveRecord<unknown>, 'record'> {
  ids: ChatPlace;
  name: string;
  /** Why this member may not ask here. */
  barrier: RefusalCode | null;
}

export function usePlaceName({ machineId, modelId }: ChatPlace): string {
  const machine = useRecord(machines, machineId).record;
  const model = useRecord(machineModels, modelId).record;
  return [machine?.serial, model?.name].filter(Boolean).join(' · ');
}

/** An operator with one machine has nothing to choose. */
function useOnlyMachineId(isWanted: boolean): string | null {
  const member = useMember();
  const { items, phase } = useList(
    isWanted && !isStaff(member)
      ? machinesBySerial({ ...scopeOf(member), state: IN_SERVICE })
      : null,
  );
  const [only, other] = items;
  return only && !other && phase !== 'loading' ? only.id : null;
}

/** The machine or model that the chat is about; null until one is chosen. */
export function useChatPlace(): ChosenPlace | null {
  const member = useMember();
  const organization = useOrganization();
  const params = useParams<'ManualChat'>();
  const isNamed = Boolean(params.machineId ?? params.modelId);
  const saved = useRecord(
    conversations,
    isNamed ? null : params.conversationId,
  );
  const given = saved.record ?? params;
  const onlyMachineId = useOnlyMachineId(!given.machineId);
  const machineId = given.machineId ?? onlyMachineId;
  const machine = useRecord(machines, machineId);
  const wholeModelId = isStaff(member) ? given.modelId : null;
  const modelId = (machineId ? machine.record?.modelId : wholeModelId) ?? null;
  const model = useRecord(machineModels, modelId);
  const name = usePlaceName({ machineId, modelId });

  if (!machineId && !modelId) {
    return null;
  }
  const { phase, retry } = machineId ? machine : model;
  return {
    ids: { machineId, modelId },
    name,
    barrier:
      organization &&
      machine.record &&
      moduleBarrier(member, organization, machine.record, 'manuals'),
    phase,
    retry,
  };
}
