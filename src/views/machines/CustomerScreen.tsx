import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NameDialog from '@components/common/NameDialog';
import DirectoryRecordPage from '@components/machines/DirectoryRecordPage';
import { FormText, glyphs } from '@ui';
import { useCustomer } from '@viewmodels/machines/DirectoryViewModel';

export default function CustomerScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'people', 'common']);
  const { id: customerId, customer, editor } = useCustomer();
  return (
    <DirectoryRecordPage
      kind="customer"
      live={customer}
      machineFilter={{ customerId }}
      facts={[
        {
          icon: 'pound',
          label: t('customer.erpRef'),
          value: customer.record?.erpRef ?? t('common:notSet'),
        },
      ]}
      links={[
        {
          screen: 'People',
          params: { group: 'customers', customerId },
          icon: glyphs.people,
          label: t('people:title'),
        },
        {
          screen: 'Invites',
          params: { customerId },
          icon: glyphs.invite,
          label: t('people:invite'),
        },
      ]}
      onEdit={editor.open}
    >
      <NameDialog editor={editor} title={t('customer.edit')} label={t('name')}>
        <FormText
          control={editor.control}
          name="erpRef"
          label={t('customer.erpRef')}
          hint={t('customer.erpRefHint')}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={editor.save}
        />
      </NameDialog>
    </DirectoryRecordPage>
  );
}
