import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion, type CompanionPose } from '../../components/companion';
import { Screen, ScreenHeader, Text } from '../../components/ui';
import { spacing, useIsLargeText } from '../../theme';

const COMPANION_SIZE = 76;

type SignInLayoutProps = {
  title: string;
  message: ReactNode;
  pose: CompanionPose;
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
};

/** The companion is beside the title, which keeps the field above a small phone's keyboard. */
export function SignInLayout({
  title,
  message,
  pose,
  footer,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<ScreenHeader onBack={onBack} />} footer={footer} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <View style={styles.text}>
          <Text variant="title">{title}</Text>
          <Text tone="secondary">{message}</Text>
        </View>
        {!isLargeText && <Companion pose={pose} size={COMPANION_SIZE} />}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
