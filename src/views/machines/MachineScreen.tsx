import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MachineCoursesRow from '@components/academy/MachineCoursesRow';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import MachineMapsRow from '@components/decisionMaps/MachineMapsRow';
import ActionPair from '@components/machines/ActionPair';
import MachineMenu from '@components/machines/MachineMenu';
import MachinePlate from '@components/machines/MachinePlate';
import MachineStanding from '@components/machines/MachineStanding';
import MachineTabs from '@components/machines/MachineTabs';
import MachinePlanRow from '@components/plans/MachinePlanRow';
import MachineTelemetryRow from '@components/telemetry/MachineTelemetryRow';
import type { Machine } from '@models/machines/Machine';
import {
  DetailFrame,
  type FrameProps,
  glyphs,
  IconButton,
  RowCardGroup,
} from '@ui';
import {
  useMachine,
  useMachineActions,
} from '@viewmodels/machines/MachineViewModel';

export default function MachineScreen(): ReactElement {
  const { t } = useTranslation('machines');
  const { record, goBack, ...absence } = useMachine();
  const frame = {
    title: t('detail.title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return record ? (
    <MachinePage {...frame} machine={record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...absence} />
    </DetailFrame>
  );
}

function MachinePage({
  machine,
  ...frame
}: FrameProps & { machine: Machine }): ReactElement {
  const { t } = useTranslation('machines');
  const { ask, newTicket, edit } = useMachineActions(machine);
  return (
    <DetailFrame
      {...frame}
      body="list"
      summary={<MachinePlate machine={machine} />}
      actions={
        <>
          {edit && (
            <IconButton
              variant="onHeader"
              icon={glyphs.edit}
              label={t('edit')}
              onPress={edit}
            />
          )}
          <MachineMenu machine={machine} />
        </>
      }
      footer={
        newTicket && (
          <ActionPair
            second={
              ask && { label: t('detail.ask'), icon: glyphs.chat, onPress: ask }
            }
            main={{
              label: t('detail.newTicket'),
              icon: glyphs.add,
              onPress: newTicket,
            }}
          />
        )
      }
    >
      <MachineTabs machine={machine}>
        <MachineStanding machine={machine} />
        <RowCardGroup>
          <MachineTelemetryRow machine={machine} />
          <MachineMapsRow machine={machine} />
          <MachineCoursesRow machine={machine} />
          {machine.state === 'active' && <MachinePlanRow machine={machine} />}
        </RowCardGroup>
      </MachineTabs>
    </DetailFrame>
  );
}
