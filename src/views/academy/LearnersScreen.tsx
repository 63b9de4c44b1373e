import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACADEMY_ICONS } from '@components/academy/academyIcons';
import CertificateDetails from '@components/academy/CertificateDetails';
import EnrolmentPill from '@components/academy/EnrolmentPill';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { useFormats } from '@i18n/formats';
import type { Enrolment } from '@models/academy/Enrolment';
import { customers } from '@models/machines/Customer';
import { Avatar, BarFrame, ChipRow, FactBoxes, PagedList, RowCard } from '@ui';
import {
  LEARNER_FILTERS,
  useLearners,
} from '@viewmodels/academy/LearnersViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

export default function LearnersScreen(): ReactElement {
  const { t } = useTranslation('academy');
  const { list, filter, setFilter, goBack } = useLearners();
  return (
    <BarFrame
      body="list"
      title={t('learners.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      <PagedList
        list={list}
        keyOf={enrolment => enrolment.id}
        renderItem={enrolment => <LearnerCard enrolment={enrolment} />}
        empty={{
          icon: ACADEMY_ICONS.learners,
          title: t('learners.empty'),
          message: t('learners.emptyHint'),
        }}
        header={
          <ChipRow
            label={t('progress')}
            options={LEARNER_FILTERS.map(value => ({
              value,
              label: t(`state.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
      />
    </BarFrame>
  );
}

function LearnerCard({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation('academy');
  const { date } = useFormats();
  const name = usePersonName(enrolment.userId);
  const customer = useRecord(customers, enrolment.customerId).record;
  return (
    <RowCard
      testID="learner"
      leading={<Avatar name={name} />}
      title={name}
      subtitle={enrolment.courseTitle}
      body={customer?.name}
      badges={<EnrolmentPill enrolment={enrolment} />}
    >
      {enrolment.completed ? (
        <CertificateDetails key={enrolment.id} enrolment={enrolment} />
      ) : (
        <FactBoxes
          facts={[
            {
              label: t('progress'),
              value: t('percent', { value: enrolment.progress }),
            },
            {
              label: t('learners.lastActive'),
              value: date(enrolment.updatedAt),
            },
          ]}
        />
      )}
    </RowCard>
  );
}
