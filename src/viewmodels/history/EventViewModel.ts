import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { supportedLanguage } from '@models/common/Language';
import { namedIn, tell, type Telling } from '@models/history/EventWording';
import { type Happening, HISTORY_WORDS } from '@models/history/Voice';
import { customers } from '@models/machines/Customer';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

export function useTelling(event: Happening): Telling {
  const { i18n } = useTranslation();
  const { date, dateTime } = useFormats();
  const { people, customer } = namedIn(event);
  const names = new Map([
    [people[0], usePersonName(people[0])],
    [people[1], usePersonName(people[1])],
    [people[2], usePersonName(people[2])],
    [customer, useRecord(customers, customer).record?.name],
  ]);
  return tell(event, {
    words: HISTORY_WORDS[supportedLanguage(i18n.language)],
    nameOf: id => names.get(id),
    date,
    dateTime,
  });
}
