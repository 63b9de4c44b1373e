import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import {
  Button,
  ChoiceRow,
  Dialog,
  glyphs,
  layout,
  Notice,
  SectionHeading,
  space,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useRecipients } from '@viewmodels/contacts/RecipientsViewModel';
import { useMailDeliveryProblem } from '@viewmodels/mail/MailboxViewModel';
import ContactDialog from './ContactDialog';
import RequesterSelect from './RequesterSelect';

interface Props {
  ticket: Ticket;
  internals: TicketInternals;
  customerId: string;
  onClose(): void;
}

export default function RecipientsDialog({
  ticket,
  internals,
  customerId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['contacts', 'ui', 'mail']);
  const { ccOptions, setRequester, setCc, reviewProposal, busy, error } =
    useRecipients(ticket);
  const { ccIds, proposedCc } = internals;
  const problem = useMailDeliveryProblem(ticket, internals);
  const requesterId = ticket.requester?.id ?? null;
  const requesterName = usePersonName(requesterId);
  const [isAddingContact, setIsAddingContact] = useState(false);
  return (
    <Dialog
      visible
      title={t('recipients.title')}
      error={error}
      cancelLabel={null}
      action={{ label: t('ui:done'), onPress: onClose }}
      onClose={onClose}
    >
      {problem && (
        <Notice tone="warning" message={t(`mail:problem.${problem}.message`)} />
      )}
      <RequesterSelect
        customerId={customerId}
        value={requesterId}
        onChange={setRequester}
        defaultOption={
          requesterId
            ? { value: requesterId, label: requesterName, disabled: true }
            : undefined
        }
      />
      <SectionHeading title={t('cc.label')} hint={t('cc.hint')} />
      {proposedCc.map(({ name, address }) => (
        <Notice
          key={address}
          tone="warning"
          icon={glyphs.mail}
          title={name || undefined}
          message={t('cc.proposed', { address })}
        >
          <View style={[layout.wrap, styles.decision]}>
            <Button
              compact
              label={t('cc.approve')}
              aria-label={`${t('cc.approve')} ${address}`}
              disabled={busy}
              onPress={() => reviewProposal(address, true)}
            />
            <Button
              compact
              variant="outline"
              label={t('cc.decline')}
              aria-label={`${t('cc.decline')} ${address}`}
              disabled={busy}
              onPress={() => reviewProposal(address, false)}
            />
          </View>
        </Notice>
      ))}
      {ccOptions.map(({ value, ...option }) => (
        <ChoiceRow
          {...option}
          key={value}
          role="checkbox"
          selected={ccIds.includes(value)}
          onPress={() => setCc(value, !ccIds.includes(value))}
        />
      ))}
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t('new')}
        onPress={() => setIsAddingContact(true)}
      />
      {isAddingContact && (
        <ContactDialog
          contact={{ customerId }}
          onSaved={contactId => setCc(contactId, true)}
          onClose={() => setIsAddingContact(false)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ decision: { marginTop: space.sm } });
