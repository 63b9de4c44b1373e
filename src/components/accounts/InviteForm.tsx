import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITE_DAYS, INVITE_MAIL_LIMITS } from '@models/accounts/Invite';
import { LANGUAGE_CHOICES } from '@models/common/Language';
import { Button, FormCard, FormSelect, FormText, glyphs, Notice } from '@ui';
import type { Invites } from '@viewmodels/accounts/InvitesViewModel';
import RoleFields from './RoleFields';

export default function InviteForm({
  form,
}: Pick<Invites, 'form'>): ReactElement {
  const { t } = useTranslation(['accounts', 'people']);
  const { control, hasAddresses, sentCount, memberAddresses } = form;
  return (
    <FormCard
      icon={glyphs.invite}
      title={t('invites.new')}
      hint={t('invites.terms', { days: INVITE_DAYS })}
    >
      <RoleFields control={control} role={form.role} />
      <FormText
        multiline
        control={control}
        name="addresses"
        label={t('people:mail.addresses')}
        hint={t('people:mail.addressesHint', {
          limit: INVITE_MAIL_LIMITS.perCommand,
        })}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {hasAddresses && (
        <FormSelect
          required
          control={control}
          name="language"
          label={t('people:mail.language')}
          options={LANGUAGE_CHOICES}
        />
      )}
      {!!form.error && <Notice tone="danger" message={form.error} />}
      {sentCount > 0 && (
        <Notice
          tone="success"
          message={t('people:mail.sent', { count: sentCount })}
        />
      )}
      {memberAddresses.length > 0 && (
        <Notice
          message={t('people:mail.skipped', {
            addresses: memberAddresses.join(', '),
          })}
        />
      )}
      <Button
        label={t(hasAddresses ? 'people:mail.send' : 'invites.create')}
        busy={form.busy}
        onPress={form.submit}
      />
    </FormCard>
  );
}
