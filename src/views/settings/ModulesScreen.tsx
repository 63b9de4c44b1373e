import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { MODULES_ICON } from '@components/settings/settingsLinks';
import { MODULES } from '@models/accounts/Organization';
import { BarFrame, ConfirmDialog, ErrorDialog, FormCard, SwitchRow } from '@ui';
import { useModuleToggles } from '@viewmodels/settings/ModulesViewModel';

export default function ModulesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'sla']);
  const { organization, disabling, ...toggles } = useModuleToggles();
  const enabledModules = organization.record?.enabledModules;
  return (
    <BarFrame
      title={t('modules.title')}
      onBack={toggles.goBack}
      banner={<ConnectionBanner />}
    >
      {enabledModules ? (
        <FormCard
          icon={MODULES_ICON}
          title={t('modules.heading')}
          hint={t('modules.alwaysOn')}
        >
          {MODULES.map(module => (
            <SwitchRow
              key={module}
              label={t(`sla:module.${module}`)}
              hint={t(`modules.hint.${module}`)}
              value={enabledModules.includes(module)}
              disabled={toggles.busy}
              onChange={enabled => toggles.setEnabled(module, enabled)}
            />
          ))}
        </FormCard>
      ) : (
        <AbsentRecord {...organization} />
      )}
      {disabling.pending && (
        <ConfirmDialog
          {...disabling.dialog}
          icon="eye-off-outline"
          title={t('modules.disableTitle', {
            module: t(`sla:module.${disabling.pending.module}`),
          })}
          message={t('modules.disableMessage')}
          confirmLabel={t('modules.disable')}
        />
      )}
      <ErrorDialog
        visible={!!toggles.error}
        message={toggles.error}
        onClose={toggles.clearError}
      />
    </BarFrame>
  );
}
