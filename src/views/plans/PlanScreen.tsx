import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import MachineCard from '@components/machines/MachineCard';
import MachineSelect from '@components/machines/MachineSelect';
import { PLAN_ICON, TERMS_ICON } from '@components/plans/planIcons';
import type { Subscription } from '@models/plans/Subscription';
import {
  ConfirmDialog,
  DetailFrame,
  glyphs,
  IconButton,
  layout,
  PagedList,
  RecordCard,
  RowCard,
  SectionHeading,
} from '@ui';
import { type PlanPage, usePlan } from '@viewmodels/plans/PlanViewModel';
import { usePlanWords } from '@viewmodels/plans/PlanWordsViewModel';

interface Props {
  page: PlanPage;
  plan: Subscription;
}

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation('sla');
  const words = usePlanWords();
  const page = usePlan();
  const plan = page.plan.record;
  const frame = { onBack: page.back, banner: <ConnectionBanner /> };
  if (!plan) {
    return (
      <DetailFrame {...frame} title={t('plan.one')}>
        <AbsentRecord {...page.plan} />
      </DetailFrame>
    );
  }
  const modules = plan.coveredModules.map(module => t(`module.${module}`));
  return (
    <DetailFrame
      {...frame}
      body="list"
      title={t('plan.one')}
      actions={
        <>
          <IconButton
            variant="onHeader"
            icon={glyphs.edit}
            label={t('plan.edit')}
            onPress={page.edit}
          />
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('plan.delete')}
            onPress={page.deletion.ask}
          />
        </>
      }
      summary={
        <RecordCard
          id={plan.name}
          facts={[
            {
              wide: true,
              icon: 'cash',
              label: t('plan.feeHint'),
              value: words.fee(plan),
            },
            {
              wide: true,
              icon: PLAN_ICON,
              label: t('plan.modules'),
              value: modules.join(', ') || t('plan.onlyFree'),
            },
          ]}
        />
      }
    >
      <Machines page={page} plan={plan} />
      <Questions page={page} plan={plan} />
    </DetailFrame>
  );
}

function Machines({ page, plan }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const { ask } = page.change;
  return (
    <PagedList
      list={page.machines}
      keyOf={machine => machine.id}
      header={
        <View style={layout.stack}>
          <RowCard
            icon={TERMS_ICON}
            title={t(plan.slaPolicyId ? 'plan.ownTerms' : 'standardTerms')}
            body={t('plan.standardHint')}
            onPress={page.editTerms}
          />
          <SectionHeading title={t('plan.machines')} />
          <MachineSelect
            label={t('plan.assign')}
            value={null}
            onChange={machineId => ask('joining', machineId)}
          />
        </View>
      }
      renderItem={machine => (
        <View style={layout.row}>
          <View style={layout.fill}>
            <MachineCard
              machine={machine}
              onPress={() => page.openMachine(machine.id)}
            />
          </View>
          <IconButton
            variant="quiet"
            icon={glyphs.close}
            label={t('plan.unassign', { serial: machine.serial })}
            onPress={() => ask('leaving', machine.id)}
          />
        </View>
      )}
      empty={{
        icon: glyphs.machine,
        title: t('plan.noMachines'),
        message: t('plan.noMachinesHint'),
      }}
    />
  );
}

function Questions({ page, plan }: Props): ReactElement {
  const { t } = useTranslation(['sla', 'common']);
  const { question, direction, serial, replaced } = page.change;
  const effect = t(`plan.${direction}.message`);
  return (
    <>
      <ConfirmDialog
        {...question}
        icon={PLAN_ICON}
        title={t(`plan.${direction}.title`, { serial, plan: plan.name })}
        message={
          replaced
            ? `${t('plan.replaces', { plan: replaced })} ${effect}`
            : effect
        }
        confirmLabel={t(`plan.${direction}.confirm`)}
      />
      <ConfirmDialog
        {...page.deletion.question}
        destructive
        title={t('plan.deleteTitle', { plan: plan.name })}
        message={t('plan.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
