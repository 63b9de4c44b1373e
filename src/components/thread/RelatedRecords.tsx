import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAP_ICON } from '@components/decisionMaps/mapStyles';
import { ALARM_ICON } from '@components/telemetry/telemetryIcons';
import type { Ticket } from '@models/tickets/Ticket';
import { glyphs } from '@ui';
import { useRelatedRecords } from '@viewmodels/thread/RelatedRecordsViewModel';
import Property from './Property';

const APPEARANCE_BY_KIND = {
  alarm: { icon: ALARM_ICON, label: 'telemetry:alarm.title' },
  mapRun: { icon: MAP_ICON, label: 'decisionMaps:run.title' },
  article: { icon: glyphs.article, label: 'home:shortcut.Articles' },
} as const;

/** A property in the ticket's header for each related record. */
export default function RelatedRecords({
  ticket,
}: {
  ticket: Ticket;
}): ReactNode {
  const { t } = useTranslation(['telemetry', 'decisionMaps', 'home']);
  return useRelatedRecords(ticket).map(({ id, kind, title, open }) => (
    <Property
      wide
      key={id}
      label={t(APPEARANCE_BY_KIND[kind].label)}
      icon={APPEARANCE_BY_KIND[kind].icon}
      cue={glyphs.forward}
      onPress={open}
    >
      {title}
    </Property>
  ));
}
