import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { Button, glyphs, IconButton, layout, Notice, Text } from '@ui';
import type { BulkAssign } from '@viewmodels/tickets/BulkAssignViewModel';
import AssigneeDialog from './AssigneeDialog';

/** The list's footer while tickets are being selected, and then the report of what was done. */
export default function BulkAssignBar({
  bulk,
}: {
  bulk: BulkAssign;
}): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const count = bulk.selected.length;
  if (bulk.report) {
    return (
      <View style={layout.row}>
        <View style={layout.fill}>
          <Notice tone="success" message={bulk.report} />
        </View>
        <IconButton
          icon={glyphs.close}
          label={t('common:close')}
          onPress={bulk.stop}
        />
      </View>
    );
  }
  return (
    <>
      {bulk.isAtLimit && (
        <Notice
          message={t('assign.limit', { limit: TICKET_LIMITS.bulkTickets })}
        />
      )}
      {!!bulk.error && <Notice tone="danger" message={bulk.error} />}
      <View style={layout.row}>
        <IconButton
          variant="quiet"
          icon={glyphs.close}
          label={t('common:cancel')}
          disabled={bulk.busy}
          onPress={bulk.stop}
        />
        <Text aria-live="polite" variant="cardTitle" style={layout.fill}>
          {t('assign.selected', { count })}
        </Text>
        <Button
          compact
          label={t('assign.action')}
          busy={bulk.busy}
          disabled={count === 0}
          onPress={() => bulk.setIsChoosing(true)}
        />
      </View>
      <AssigneeDialog
        visible={bulk.isChoosing}
        onChange={bulk.assign}
        onClose={() => bulk.setIsChoosing(false)}
      />
    </>
  );
}
