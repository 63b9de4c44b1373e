import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachmentList from '@components/media/AttachmentList';
import UnsentRow from '@components/outbox/UnsentRow';
import { useFormats } from '@i18n/formats';
import type { ArSession } from '@models/remote/ArSession';
import { FormCard, glyphs, layout, Notice, ValueRows } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  useFrameFiles,
  useUnsentRecordings,
} from '@viewmodels/remote/CallSummaryViewModel';
import { REMOTE_ICONS } from './remoteIcons';

/** The part of a summary that is not edited: participants, length, saved frames and recordings. */
export default function CallFacts({
  session,
}: {
  session: ArSession;
}): ReactElement {
  const { t } = useTranslation(['remote', 'common']);
  const { dateTime, duration } = useFormats();
  const {
    participants,
    frameMessageIds,
    recordings,
    startedAt,
    answeredAt,
    endedAt,
  } = session;
  const unsentRecordings = useUnsentRecordings(session.id);
  const rows = [
    { label: t('common:role.agent'), value: usePersonName(participants.staff) },
    {
      label: t('common:role.customer'),
      value: usePersonName(participants.customer),
    },
    { label: t('summary.started'), value: dateTime(startedAt) },
    {
      label: t('summary.length'),
      value: duration((endedAt ?? 0) - (answeredAt ?? 0)),
    },
  ];
  return (
    <>
      {session.outcome === 'abandoned' && (
        <Notice tone="warning" message={t('summary.abandoned')} />
      )}
      <FormCard>
        <ValueRows rows={rows} />
      </FormCard>
      {frameMessageIds.length > 0 && (
        <FormCard icon={glyphs.photo} title={t('summary.frames')}>
          <View style={layout.wrap}>
            {frameMessageIds.map(id => (
              <SavedFrame key={id} messageId={id} />
            ))}
          </View>
        </FormCard>
      )}
      {recordings.length + unsentRecordings.length > 0 && (
        <FormCard icon={REMOTE_ICONS.record} title={t('summary.recordings')}>
          <AttachmentList files={recordings} />
          {unsentRecordings.map(entry => (
            <UnsentRow key={entry.id} entry={entry}>
              <AttachmentList files={entry.files} />
            </UnsentRow>
          ))}
        </FormCard>
      )}
    </>
  );
}

function SavedFrame({ messageId }: { messageId: string }): ReactElement {
  return <AttachmentList files={useFrameFiles(messageId)} />;
}
