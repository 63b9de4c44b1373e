import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { IMPORT_ICON } from '@components/imports/importIcons';
import { TERMS_ICON } from '@components/plans/planIcons';
import {
  ConfirmDialog,
  glyphs,
  type IconName,
  layout,
  MenuCard,
  ProgressBar,
  SectionHeading,
} from '@ui';
import {
  type ScreenTarget,
  useScreenLinks,
} from '@viewmodels/common/ScreenLinksViewModel';
import {
  type SetupStep,
  useIsSetupShown,
  useSetup,
} from '@viewmodels/home/SetupViewModel';

const STEPS: (ScreenTarget & { step: SetupStep; icon: IconName })[] = [
  {
    step: 'machines',
    screen: 'ImportForm',
    params: { kind: 'machines' },
    icon: IMPORT_ICON,
  },
  { step: 'manuals', screen: 'DocumentForm', icon: glyphs.manual },
  { step: 'terms', screen: 'Policy', icon: TERMS_ICON },
  {
    step: 'team',
    screen: 'Invites',
    params: { role: 'agent' },
    icon: glyphs.people,
  },
  { step: 'customers', screen: 'Invites', icon: glyphs.company },
  { step: 'mailbox', screen: 'Mailbox', icon: glyphs.mail },
];

export default function SetupSection(): ReactElement | null {
  return useIsSetupShown() ? <RemainingSteps /> : null;
}

function RemainingSteps(): ReactElement | null {
  const { t } = useTranslation('home');
  const { progress, hiding } = useSetup();
  const steps = useScreenLinks(STEPS);
  const remaining = steps.filter(({ step }) => !progress[step]);
  if (
    remaining.length === 0 ||
    steps.some(({ step }) => progress[step] === null)
  ) {
    return null;
  }
  const counts = { done: steps.length - remaining.length, total: steps.length };
  return (
    <View role="region" aria-label={t('setup.title')} style={layout.stack}>
      <SectionHeading
        title={t('setup.title')}
        action={{ label: t('setup.hide'), onPress: () => hiding.request({}) }}
      />
      <ProgressBar
        value={counts.done / counts.total}
        label={t('setup.progress', counts)}
      />
      <MenuCard
        title={t('setup.progress', counts)}
        items={remaining.map(link => ({
          ...link,
          label: t(`setup.step.${link.step}`),
        }))}
      />
      <ConfirmDialog
        {...hiding.dialog}
        title={t('setup.hideTitle')}
        message={t('setup.hideMessage')}
        confirmLabel={t('setup.hide')}
      />
    </View>
  );
}
