import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { PIN_ICON } from '@components/knowledge/knowledgeIcons';
import PinCard from '@components/knowledge/PinCard';
import { RemovePinDialog } from '@components/knowledge/PinDialogs';
import { BarFrame, PagedList } from '@ui';
import { usePins } from '@viewmodels/knowledge/PinsViewModel';

export default function PinsScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const { list, removal, openGroup, goBack } = usePins();
  return (
    <BarFrame
      body="list"
      title={t('pins.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      <PagedList
        list={list}
        keyOf={pin => pin.id}
        renderItem={pin => (
          <PinCard
            pin={pin}
            onOpenGroup={openGroup}
            onRemove={() => removal.request({ pinId: pin.id })}
          />
        )}
        empty={{
          icon: PIN_ICON,
          title: t('pins.empty'),
          message: t('pins.emptyHint'),
        }}
      />
      <RemovePinDialog removal={removal} />
    </BarFrame>
  );
}
