import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import CustomerSelect from '@components/machines/CustomerSelect';
import MemberCard from '@components/people/MemberCard';
import { NAME_LENGTH } from '@models/common/Fields';
import {
  Button,
  ChipRow,
  glyphs,
  ListFrame,
  PagedList,
  SearchField,
} from '@ui';
import { MEMBER_GROUPS, useMembers } from '@viewmodels/people/MembersViewModel';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['people', 'machines']);
  const { group, ...members } = useMembers();
  const isSearching = members.text.trim() !== '';
  const emptyState = isSearching ? 'search' : group;
  const filters = (
    <>
      <ChipRow
        label={t('title')}
        options={MEMBER_GROUPS.map(value => ({
          value,
          label: t(`group.${value}`),
        }))}
        value={group}
        onChange={members.setGroup}
      />
      {group === 'customers' && (
        <CustomerSelect
          existingOnly
          placeholder={t('machines:list.all')}
          value={members.customerId}
          onChange={members.setCustomerId}
          onClear={() => members.setCustomerId(undefined)}
        />
      )}
    </>
  );
  return (
    <ListFrame
      body="list"
      title={t('title')}
      onBack={members.goBack}
      banner={<ConnectionBanner />}
      summary={
        <SearchField
          label={t('search')}
          maxLength={NAME_LENGTH}
          value={members.text}
          onChangeText={members.setText}
        />
      }
      footer={
        <Button
          icon={glyphs.invite}
          label={t('invite')}
          onPress={members.invite}
        />
      }
    >
      <PagedList
        list={members.list}
        keyOf={user => user.id}
        header={!isSearching && filters}
        renderItem={user => (
          <MemberCard user={user} onPress={() => members.open(user)} />
        )}
        empty={{
          icon: glyphs.people,
          title: t('empty.title'),
          message: t(`empty.${emptyState}`),
        }}
      />
    </ListFrame>
  );
}
