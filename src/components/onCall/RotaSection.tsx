import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import { useFormats } from '@i18n/formats';
import type { Rota } from '@models/onCall/Rota';
import { glyphs, IconButton, layout, Pill, SectionHeading, Text } from '@ui';
import { useRotaWeek } from '@viewmodels/onCall/RotaViewModel';
import RotaDayCard from './RotaDayCard';

export default function RotaSection(): ReactElement {
  const { t } = useTranslation('onCall');
  const { date } = useFormats();
  const rota = useRotaWeek();
  const { period, weekOffset, setWeekOffset } = rota;
  const todayAction = {
    label: t('rota.today'),
    onPress: () => setWeekOffset(0),
  };
  return (
    <>
      <SectionHeading
        title={t('rota.title')}
        hint={t('rota.timeZone', { zone: rota.timeZone })}
        action={weekOffset === 0 ? undefined : todayAction}
      />
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('rota.previousWeek')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <Text centered variant="label" style={layout.fill}>
          {`${date(period.start)} – ${date(period.end - 1)}`}
        </Text>
        <IconButton
          icon={glyphs.forward}
          label={t('rota.nextWeek')}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      {rota.phase === 'ready' ? (
        <>
          {weekOffset >= 0 && <CoveragePills {...rota} />}
          {rota.days.map(day => (
            <RotaDayCard key={day.start} day={day} rota={rota} />
          ))}
        </>
      ) : (
        <AbsentRecord phase={rota.phase} retry={rota.retry} />
      )}
    </>
  );
}

function CoveragePills({ gapCount, overlapCount }: Rota): ReactElement {
  const { t } = useTranslation('onCall');
  return (
    <View style={layout.wrap}>
      {gapCount > 0 ? (
        <Pill
          tone="warning"
          icon={glyphs.warning}
          label={t('rota.gapCount', { count: gapCount })}
        />
      ) : (
        <Pill tone="success" icon={glyphs.check} label={t('rota.covered')} />
      )}
      {overlapCount > 0 && (
        <Pill
          tone="info"
          icon={glyphs.info}
          label={t('rota.overlapCount', { count: overlapCount })}
        />
      )}
    </View>
  );
}
