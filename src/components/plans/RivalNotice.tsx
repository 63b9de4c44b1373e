import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, layout, Notice, space } from '@ui';
import type { RivalEdit } from '@viewmodels/plans/RevisionViewModel';

export default function RivalNotice({
  rival,
}: {
  rival: RivalEdit | null;
}): ReactNode {
  const { t } = useTranslation('sla');
  return (
    rival && (
      <Notice
        tone="warning"
        title={t('rival.title')}
        message={t('rival.message')}
      >
        <View style={[layout.wrap, styles.answers]}>
          <Button
            variant="link"
            label={t('rival.takeTheirs')}
            onPress={rival.takeTheirs}
          />
          <Button
            variant="link"
            label={t('rival.keepMine')}
            onPress={rival.keepMine}
          />
        </View>
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  answers: { columnGap: space.lg, rowGap: 0 },
});
