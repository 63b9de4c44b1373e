import type { ReactElement } from 'react';
import { DetailFrame } from '@ui';
import type { LiveRecord } from '@viewmodels/common/LiveViewModel';
import AbsentRecord from './AbsentRecord';
import ConnectionBanner from './ConnectionBanner';

interface Props<T> {
  source: LiveRecord<T> & { goBack(): void };
  title: string;
  children(record: T): ReactElement;
}

/** Renders `children` once the record has loaded, and until then a page that says why it has not. */
export default function RecordGate<T>({
  source: { record, phase, retry, goBack },
  title,
  children,
}: Props<T>): ReactElement {
  return record ? (
    children(record)
  ) : (
    <DetailFrame title={title} onBack={goBack} banner={<ConnectionBanner />}>
      <AbsentRecord phase={phase} retry={retry} />
    </DetailFrame>
  );
}
