import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import OriginalMailButton from '@components/mail/OriginalMailButton';
import AttachmentList from '@components/media/AttachmentList';
import EscalationBanner from '@components/notifications/EscalationBanner';
import ConversionFields from '@components/triage/ConversionFields';
import FiledState from '@components/triage/FiledState';
import JoinControls from '@components/triage/JoinControls';
import TriageSummary from '@components/triage/TriageSummary';
import { acknowledgeTriageItem } from '@models/alerts/EscalationOperations';
import { MAX_INBOUND_MEGABYTES } from '@models/mail/MailLimits';
import {
  DISMISSED_RETENTION_DAYS,
  type TriageItem,
} from '@models/triage/TriageItem';
import {
  Button,
  Card,
  DetailFrame,
  type FrameProps,
  glyphs,
  Notice,
  palette,
  space,
  Text,
} from '@ui';
import {
  useConversion,
  useDismissal,
  useJoining,
  useTriageItem,
} from '@viewmodels/triage/TriageItemViewModel';

export default function TriageItemScreen(): ReactElement {
  const { t } = useTranslation('triage');
  const { record, phase, retry, openTicket, goBack } = useTriageItem();
  const frame = {
    title: t('item.title'),
    onBack: goBack,
    banner: (
      <>
        <ConnectionBanner />
        {record?.escalation && (
          <EscalationBanner
            escalation={record.escalation}
            operation={acknowledgeTriageItem}
            payload={{ itemId: record.id }}
          />
        )}
      </>
    ),
  };
  return record ? (
    <LoadedItem
      key={record.id}
      item={record}
      frame={frame}
      openTicket={openTicket}
    />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord phase={phase} retry={retry} />
    </DetailFrame>
  );
}

interface Props {
  item: TriageItem;
  frame: FrameProps & { onBack(): void };
  openTicket(ticketId: string): void;
}

function LoadedItem({ item, frame, openTicket }: Props): ReactElement {
  const { t } = useTranslation('triage');
  const conversion = useConversion(item, openTicket);
  const { guard } = conversion;
  const joining = useJoining(item, id => guard.leave(() => openTicket(id)));
  const dismissal = useDismissal(item, () => guard.leave(frame.onBack));
  const { state, reason, ticketId } = item;

  if (state === 'filed') {
    return (
      <DetailFrame {...frame}>
        <FiledState
          onOpenTicket={() =>
            guard.leave(() => openTicket(ticketId ?? item.id))
          }
        />
        <LeaveDialog guard={guard} />
      </DetailFrame>
    );
  }
  const error = conversion.error ?? dismissal.error;
  const isWaiting = state === 'waiting';
  return (
    <DetailFrame
      {...frame}
      summary={<TriageSummary item={item} />}
      footer={error ? <Notice tone="danger" message={error} /> : undefined}
    >
      <Notice
        tone={isWaiting ? 'warning' : 'neutral'}
        title={t(`reason.${reason}.label`)}
        message={t(`reason.${reason}.message`, {
          megabytes: MAX_INBOUND_MEGABYTES,
        })}
      />
      <RequestContent item={item} />
      {isWaiting ? (
        <>
          {joining.suggestedTicket && (
            <JoinControls item={item} joining={joining} />
          )}
          <ConversionFields item={item} conversion={conversion} />
          <Button
            variant={joining.suggestedTicket ? 'outline' : 'primary'}
            icon={glyphs.ticket}
            label={t('convert.submit')}
            busy={conversion.busy}
            onPress={conversion.submit}
          />
          {!joining.suggestedTicket && (
            <JoinControls item={item} joining={joining} />
          )}
        </>
      ) : (
        <Text centered variant="caption">
          {t('item.dismissed', { days: DISMISSED_RETENTION_DAYS })}
        </Text>
      )}
      <Button
        variant={isWaiting ? 'quiet' : 'primary'}
        label={t(isWaiting ? 'item.dismiss' : 'item.restore')}
        busy={dismissal.busy}
        onPress={() => dismissal.setDismissed(isWaiting)}
      />
      <LeaveDialog guard={guard} />
    </DetailFrame>
  );
}

function RequestContent({
  item: { id, text, files, mail },
}: Pick<Props, 'item'>): ReactElement | null {
  return text || files.length > 0 ? (
    <Card style={styles.content}>
      {!!text && (
        <Text selectable color={palette.ink}>
          {text}
        </Text>
      )}
      <AttachmentList files={files} />
      {mail?.from && <OriginalMailButton recordId={id} mail={mail} />}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({ content: { gap: space.sm } });
