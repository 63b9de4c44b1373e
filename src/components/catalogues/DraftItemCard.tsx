import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DraftItem,
  getItemName,
  getItemState,
} from '@models/catalogues/Catalogue';
import { dotted } from '@models/history/EventWording';
import { glyphs, Pill, RowCard } from '@ui';
import { CATALOGUE_ICONS, ITEM_STATE_STYLES } from './catalogueStyles';

interface Props {
  item: DraftItem;
  hasPicture: boolean;
  onPress(): void;
}

export default function DraftItemCard({
  item,
  hasPicture,
  onPress,
}: Props): ReactElement {
  const part = item.part ?? item.suggestion;
  const isManual = item.kind === 'manual';
  return (
    <RowCard
      testID="draft-item"
      title={item.cadName ?? getItemName(item)}
      subtitle={isManual ? part?.number : dotted(part?.number, part?.name)}
      body={part ? undefined : item.cadNumber ?? undefined}
      badges={
        isManual ? (
          hasPicture && <HotspotPill item={item} />
        ) : (
          <MatchPills item={item} />
        )
      }
      onPress={onPress}
    />
  );
}

function HotspotPill({ item }: { item: DraftItem }): ReactElement {
  const { t } = useTranslation('catalogues');
  return item.hotspots.length > 0 ? (
    <Pill tone="success" icon={glyphs.place} label={t('hotspots.marked')} />
  ) : (
    <Pill tone="warning" icon={glyphs.warning} label={t('hotspots.unmarked')} />
  );
}

function MatchPills({ item }: { item: DraftItem }): ReactElement {
  const { t } = useTranslation('catalogues');
  const state = getItemState(item);
  const isAssembly = item.kind === 'assembly';
  // An assembly needs no part number.
  const showsState = !isAssembly || state !== 'unmatched';
  return (
    <>
      {isAssembly && (
        <Pill icon={CATALOGUE_ICONS.assembly} label={t('item.assembly')} />
      )}
      {showsState && (
        <Pill {...ITEM_STATE_STYLES[state]} label={t(`itemState.${state}`)} />
      )}
    </>
  );
}
