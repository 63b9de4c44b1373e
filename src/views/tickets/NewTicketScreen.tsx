import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import TicketFieldList from '@components/tickets/TicketFieldList';
import { refusalText } from '@i18n/messages';
import {
  Button,
  DetailFrame,
  FormCard,
  glyphs,
  layout,
  Notice,
  Pill,
} from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { useNewTicket } from '@viewmodels/tickets/NewTicketViewModel';

export default function NewTicketScreen(): ReactElement {
  const { t, i18n } = useTranslation('tickets');
  const form = useNewTicket();
  const { machine, refused, discardDraft } = form;
  const { model, customer, showsCustomer } = useMachineNames(machine);
  const frame = {
    title: t(refused ? 'form.edit' : 'form.new'),
    onBack: form.goBack,
    banner: <ConnectionBanner />,
  };
  if (form.isMissing) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord phase="missing" retry={form.goBack} />
      </DetailFrame>
    );
  }

  const context = [
    { icon: glyphs.serial, label: machine?.serial ?? '' },
    { icon: glyphs.machine, label: model },
    { icon: glyphs.company, label: showsCustomer ? customer : '' },
  ].filter(({ label }) => label && !form.chooseMachine);
  return (
    <DetailFrame
      {...frame}
      summary={
        context.length > 0 && (
          <View style={layout.wrap}>
            {context.map(pill => (
              <Pill key={pill.icon} {...pill} variant="onHeader" />
            ))}
          </View>
        )
      }
      // Pinned, so that a title can be sent without closing the keyboard or scrolling.
      footer={
        <>
          {!!form.error && <Notice tone="danger" message={form.error} />}
          <Button
            label={t('form.send')}
            icon={glyphs.send}
            busy={form.busy}
            onPress={form.send}
          />
        </>
      }
    >
      {refused?.refusal && (
        <Notice
          tone="danger"
          title={t('outbox.refused')}
          message={refusalText(i18n, refused.refusal)}
        />
      )}
      {discardDraft && (
        <Notice
          icon={glyphs.edit}
          message={t('form.draftRestored')}
          action={{ label: t('form.discardDraft'), onPress: discardDraft }}
        />
      )}
      <FormCard icon={glyphs.ticket} title={t('form.heading')}>
        <TicketFieldList form={form} />
      </FormCard>
      {form.sendsLater && (
        <Notice icon={glyphs.offline} message={t('form.sendsLater')} />
      )}
      <LeaveDialog guard={form.guard} />
    </DetailFrame>
  );
}
