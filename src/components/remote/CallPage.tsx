import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { ConfirmDialog, layout, palette, PinnedArea, space, Text } from '@ui';
import type { CallExit } from '@viewmodels/remote/RemoteCallViewModel';
import { REMOTE_ICONS } from './remoteIcons';

interface Props {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  exit: CallExit;
  children: ReactNode;
}

/** The black, full-screen frame of a call that is ringing or live. */
export default function CallPage({
  title,
  subtitle,
  actions,
  exit: { guard, hangUp },
  children,
}: Props): ReactElement {
  const { t } = useTranslation('remote');
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={layout.fill}>
        <PinnedArea style={[layout.row, styles.bar]}>
          <View style={layout.fill}>
            <Text
              role="heading"
              variant="bar"
              color={palette.white}
              numberOfLines={1}
            >
              {title}
            </Text>
            {subtitle}
          </View>
          {actions}
        </PinnedArea>
        {children}
      </SafeAreaView>
      <ConfirmDialog
        destructive
        visible={guard.isAsking}
        icon={REMOTE_ICONS.hangUp}
        title={t('hangUpQuestion')}
        confirmLabel={t('hangUp')}
        cancelLabel={t('stay')}
        onConfirm={() => {
          guard.stay();
          hangUp();
        }}
        onClose={guard.stay}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.black },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
