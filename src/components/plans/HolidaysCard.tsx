import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  Field,
  FieldError,
  FormCard,
  glyphs,
  IconButton,
  layout,
  MultiChoiceDialog,
  PickerButton,
  SelectField,
  Text,
} from '@ui';
import {
  useCountryDays,
  useOwnDays,
} from '@viewmodels/plans/HolidaysViewModel';
import type { PolicyEditor } from '@viewmodels/plans/PolicyViewModel';
import ClosureDialog from './ClosureDialog';

interface Props {
  editor: PolicyEditor;
}

export default function HolidaysCard({ editor }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const { closures, add, isAdding, setAdding } = useOwnDays(editor);
  return (
    <FormCard
      icon={glyphs.date}
      title={t('holiday.title')}
      hint={t('holiday.hint')}
    >
      <CountryFields editor={editor} />
      <Divider />
      {closures.map(({ name, dates, remove }) => (
        <View key={dates} style={layout.row}>
          <View style={layout.fill}>
            <Text variant="label">{name}</Text>
            <Text variant="caption">{dates}</Text>
          </View>
          <IconButton
            icon={glyphs.remove}
            label={t('holiday.remove', { name, dates })}
            onPress={remove}
          />
        </View>
      ))}
      <FieldError error={editor.problemAt('calendar', 'holidays')} />
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t('holiday.add')}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <ClosureDialog onAdd={add} onClose={() => setAdding(false)} />
      )}
    </FormCard>
  );
}

function CountryFields({ editor }: Props): ReactElement {
  const { t } = useTranslation(['sla', 'ui']);
  const { draft, change, lists } = editor;
  const days = useCountryDays(editor);
  const { country, coming, closedKeys } = days;
  return (
    <>
      <SelectField
        searchable
        icon="flag-outline"
        label={t('holiday.country')}
        options={[
          { value: '', label: t('holiday.noCountry') },
          ...lists.countries,
        ]}
        value={country ?? ''}
        onChange={chosen => days.setCountry(chosen || null)}
      />
      {country !== null && lists.regions.length > 0 && (
        <SelectField
          icon={glyphs.place}
          label={t('holiday.region')}
          options={[
            { value: country, label: t('holiday.wholeCountry') },
            ...lists.regions,
          ]}
          value={draft.holidayCountry}
          onChange={holidayCountry => change({ holidayCountry })}
        />
      )}
      {country !== null && (
        <Field label={t('holiday.observed')} hint={t('holiday.renews')}>
          <PickerButton
            label={t('holiday.observed')}
            icon="calendar-check-outline"
            disabled={!lists.holidays}
            placeholder={t('ui:loading')}
            text={
              lists.holidays &&
              t('holiday.observedCount', {
                closed: closedKeys.length,
                all: coming.length,
              })
            }
            onPress={() => days.setChoosing(true)}
          />
        </Field>
      )}
      <MultiChoiceDialog
        visible={days.isChoosing}
        searchable={false}
        title={t('holiday.observed')}
        message={t('holiday.observedHint')}
        options={coming}
        value={closedKeys}
        onChange={days.setClosedKeys}
        onClose={() => days.setChoosing(false)}
      />
    </>
  );
}
