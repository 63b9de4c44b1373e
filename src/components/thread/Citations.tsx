import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import { Chip, glyphs, layout } from '@ui';
import { citationKey } from '@viewmodels/thread/messageDraft';
import { useTicketLinks } from '@viewmodels/thread/TicketLinksViewModel';

interface Props {
  citations: readonly MessageCitation[];
  machineId?: string;
  /** In a draft, a tap removes the source instead of opening it. */
  onRemove?: (citation: MessageCitation) => void;
}

export default function Citations({
  citations,
  machineId,
  onRemove,
}: Props): ReactElement | null {
  const { t } = useTranslation('thread');
  const { canOpen, openCitation } = useTicketLinks();
  return citations.length === 0 ? null : (
    <View style={layout.wrap}>
      {citations.map(citation => {
        const { kind, title, page } = citation;
        const name =
          kind === 'article' ? title : t('thread.citation', { title, page });
        const use = onRemove
          ? {
              trailingIcon: glyphs.close,
              'aria-label': t('composer.removeCitation', { name }),
              onPress: () => onRemove(citation),
            }
          : {
              disabled: !canOpen(citation),
              onPress: () => openCitation(citation, machineId),
            };
        return (
          <Chip
            key={citationKey(citation)}
            {...use}
            icon={kind === 'article' ? glyphs.article : glyphs.manual}
            label={name}
          />
        );
      })}
    </View>
  );
}
