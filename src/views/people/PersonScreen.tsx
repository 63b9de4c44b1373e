import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoleFields from '@components/accounts/RoleFields';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import MemberCard from '@components/people/MemberCard';
import RecoverySection from '@components/people/RecoverySection';
import EraseButton from '@components/privacy/EraseButton';
import RecoveryNotice from '@components/signIn/RecoveryNotice';
import type { Role, User } from '@models/accounts/User';
import { isErasable } from '@models/privacy/Erasure';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  FormCard,
  glyphs,
  Notice,
} from '@ui';
import {
  useMembershipEditor,
  useShownUser,
} from '@viewmodels/people/MemberViewModel';

export default function PersonScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { record: user, goBack, ...absence } = useShownUser();
  return (
    <DetailFrame
      title={t('person')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={user && <MemberCard user={user} />}
    >
      {user ? <MembershipForm user={user} /> : <AbsentRecord {...absence} />}
    </DetailFrame>
  );
}

function MembershipForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['people', 'accounts']);
  const { chosenRole, isSelf, ...editor } = useMembershipEditor(user);
  const name = user.displayName;
  const isActivating = editor.activation.pending?.active ?? !user.active;
  const activation = isActivating ? 'reactivate' : 'deactivate';
  return (
    <>
      <RecoveryNotice user={user} />
      <FormCard>
        <RoleFields control={editor.control} role={chosenRole} />
        <Button
          label={t('role.action')}
          disabled={!editor.hasChanges}
          onPress={editor.submitRole}
        />
      </FormCard>
      <Button
        variant="outline"
        icon={isActivating ? 'lock-open-variant-outline' : glyphs.locked}
        label={t(`${activation}.action`)}
        onPress={editor.toggleActive}
      />
      {user.active && !isSelf && (
        <RecoverySection key={user.recovery?.at} user={user} />
      )}
      {isErasable(user) && <EraseButton personId={user.id} />}
      <ConfirmDialog
        {...editor.roleChange.dialog}
        title={t('role.title', { name })}
        message={t(`accounts:invites.powers.${chosenRole}`)}
        confirmLabel={t('role.action')}
      >
        <Consequences user={user} newRole={chosenRole} isSelf={isSelf} />
      </ConfirmDialog>
      <ConfirmDialog
        {...editor.activation.dialog}
        destructive={!isActivating}
        title={t(`${activation}.title`, { name })}
        message={t(`${activation}.message`)}
        confirmLabel={t(`${activation}.action`)}
      >
        <Consequences user={user} newRole={null} isSelf={isSelf} />
      </ConfirmDialog>
    </>
  );
}

interface ConsequencesProps {
  user: User;
  /** Null for a deactivation. */
  newRole: Role | null;
  isSelf: boolean;
}

function Consequences({
  user: { role, active },
  newRole,
  isSelf,
}: ConsequencesProps): ReactElement | null {
  const { t } = useTranslation('people');
  const leavesStaff =
    role !== 'customer' && (newRole ?? 'customer') === 'customer';
  const message = [
    isSelf && t('consequence.self'),
    leavesStaff && t('consequence.staff'),
    role === 'admin' && t('consequence.admin'),
  ]
    .filter(Boolean)
    .join(' ');
  return active && message ? <Notice tone="warning" message={message} /> : null;
}
