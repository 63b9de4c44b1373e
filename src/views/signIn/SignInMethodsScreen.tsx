import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LinkAddressDialog from '@components/signIn/LinkAddressDialog';
import MethodButton from '@components/signIn/MethodButton';
import MethodCard from '@components/signIn/MethodCard';
import ReauthenticationDialog from '@components/signIn/ReauthenticationDialog';
import RecoveryNotice from '@components/signIn/RecoveryNotice';
import {
  findRemainingMethod,
  isAddressKind,
  type MethodKind,
} from '@models/signIn/SignInMethod';
import {
  BarFrame,
  Button,
  ConfirmDialog,
  glyphs,
  Notice,
  SectionHeading,
} from '@ui';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import {
  type SignInMethods,
  useSignInMethods,
} from '@viewmodels/signIn/SignInMethodsViewModel';

export default function SignInMethodsScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const model = useSignInMethods();
  const user = useOwnUser().record;
  return (
    <BarFrame
      title={t('methods.title')}
      onBack={model.goBack}
      banner={<ConnectionBanner />}
    >
      {model.phase === 'ready' ? (
        <>
          {!model.isEditable && (
            <Notice
              icon={glyphs.locked}
              message={t('reauthentication.reason')}
              action={{
                label: t('reauthentication.title'),
                onPress: model.reauthentication.open,
              }}
            />
          )}
          {user && <RecoveryNotice user={user} />}
          <MethodList {...model} />
          <AddSection {...model} />
          {model.isEditable && <DevicesSection {...model} />}
          <ReauthenticationDialog
            reauthentication={model.reauthentication}
            methods={model.reauthenticationMethods}
            providerName={model.providerName}
          />
        </>
      ) : (
        <AbsentRecord phase={model.phase} retry={model.retry} />
      )}
    </BarFrame>
  );
}

function MethodList({
  methods,
  providerName,
  isEditable,
  removal,
}: SignInMethods): ReactElement {
  const { t } = useTranslation('signIn');
  const selected = methods.find(({ id }) => id === removal.pending?.methodId);
  return (
    <>
      {methods.map(method => (
        <MethodCard
          key={method.id}
          method={method}
          providerName={providerName}
          onRemove={
            isEditable && findRemainingMethod(methods, method.id)
              ? () => removal.request({ methodId: method.id })
              : undefined
          }
        />
      ))}
      <ConfirmDialog
        {...removal.dialog}
        destructive
        title={t('remove.title')}
        message={selected && t(`remove.message.${selected.kind}`)}
        confirmLabel={t('remove.action')}
      />
    </>
  );
}

function AddSection({
  methods,
  providerName,
  isEditable,
  addableKinds,
  linking,
}: SignInMethods): ReactElement {
  const { t } = useTranslation('signIn');
  const getLabel = (kind: MethodKind): string =>
    isAddressKind(kind) && methods.some(method => method.kind === kind)
      ? t(`replace.${kind}`)
      : t(`add.${kind}`, { provider: providerName });
  const offeredKinds = isEditable ? addableKinds : [];
  return (
    <>
      {offeredKinds.length > 0 && (
        <SectionHeading title={t('add.title')} hint={t('add.hint')} />
      )}
      {offeredKinds.map(kind => (
        <MethodButton
          key={kind}
          kind={kind}
          label={getLabel(kind)}
          status={linking.getStatus(kind)}
          onPress={() => linking.addMethod(kind)}
        />
      ))}
      {linking.addressKind && (
        <LinkAddressDialog
          kind={linking.addressKind}
          title={getLabel(linking.addressKind)}
          handler={linking.codeHandler}
          onClose={linking.closeDialog}
        />
      )}
    </>
  );
}

function DevicesSection({
  signOutOthers,
  hasSignedOutOthers,
}: SignInMethods): ReactElement {
  const { t } = useTranslation(['signIn', 'accounts']);
  return (
    <>
      <SectionHeading title={t('devices.title')} hint={t('devices.hint')} />
      <Button
        variant="outline"
        icon={glyphs.signOut}
        label={t('devices.action')}
        onPress={() => signOutOthers.request({})}
      />
      {hasSignedOutOthers && (
        <Notice tone="success" message={t('devices.done')} />
      )}
      <ConfirmDialog
        {...signOutOthers.dialog}
        icon={glyphs.signOut}
        title={t('devices.action')}
        message={t('devices.message')}
        confirmLabel={t('accounts:signOut.action')}
      />
    </>
  );
}
