import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion, CompanionMessage } from '../../components/companion';
import { getTitleVariant, Icon, Text, Touchable } from '../../components/ui';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { formatStepSummary, joinFacts } from '../../locales/format';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { TitleSheet } from './TitleSheet';
import type { PlanEditor } from './usePlanEditor';

type PlanHeadingProps = { editor: PlanEditor; roomName: string };

const COMPANION_SIZE = 76;

export function PlanHeading({ editor, roomName }: PlanHeadingProps): ReactElement {
  const { title, steps, renamePlan } = editor;
  const sheet = useSheetState();
  const isLargeText = useIsLargeText();
  const hasSteps = steps.length > 0;

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Touchable
            aria-label={translate('planPreview.rename', { title })}
            onPress={sheet.open}
            style={styles.titleButton}
          >
            <Text variant={getTitleVariant(title)}>
              {title}&nbsp;
              <Icon name="create-outline" size={sizes.iconSmall} tone="secondary" />
            </Text>
          </Touchable>
          <Text tone="secondary">
            {joinFacts(roomName, hasSteps ? formatStepSummary(steps) : null)}
          </Text>
        </View>
        {hasSteps && !isLargeText && <Companion pose="idle" size={COMPANION_SIZE} />}
      </View>
      {!hasSteps && <CompanionMessage pose="wave" message={translate('planPreview.empty')} />}
      <TitleSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        onSave={renamePlan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  labels: { flex: 1 },
  titleButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
