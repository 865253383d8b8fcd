import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '../../components/companion';
import { ErrorState, LoadingState, Screen, ScreenHeader, Text } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { DeliveredLetter } from '../../db/letters';
import { useLetters, useMarkLetterRead } from '../../hooks/letters';
import { translate } from '../../locales';
import { formatLongDate, preventOrphan } from '../../locales/format';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, spacing, useTheme } from '../../theme';

const COMPANION_SIZE = 140;

function LetterContent({ letter }: { letter: DeliveredLetter }): ReactElement {
  const { colors } = useTheme();
  const markLetterRead = useMarkLetterRead();
  const runWithErrorToast = useErrorToast();

  useEffect(() => {
    void runWithErrorToast(() => markLetterRead(letter.id));
  }, [letter.id, markLetterRead, runWithErrorToast]);

  return (
    <>
      <View style={styles.companion}>
        <Companion pose="letter" size={COMPANION_SIZE} />
      </View>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={styles.heading}>
          <Text variant="secondary">{formatLongDate(letter.deliveredOn)}</Text>
          <Text variant="letterTitle" role="heading">
            {preventOrphan(letter.title)}
          </Text>
        </View>
        {letter.body.split('\n').map((paragraph) => (
          <Text key={paragraph} variant="letterBody" selectable>
            {paragraph}
          </Text>
        ))}
        <Text variant="section" tone="accent" role={undefined}>
          {translate('letters.signature')}
        </Text>
      </View>
    </>
  );
}

export function LetterScreen({ navigation, route }: StackScreenProps<'Letter'>): ReactElement {
  const { data: letters, isPending, refetch } = useLetters();
  const letter = letters?.find(({ id }) => id === route.params.letterId);

  function renderBody(): ReactElement {
    if (letter !== undefined) return <LetterContent letter={letter} />;
    return isPending ? <LoadingState /> : <ErrorState onRetry={refetch} />;
  }

  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />}>{renderBody()}</Screen>
  );
}

const styles = StyleSheet.create({
  companion: { alignItems: 'center' },
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.card },
  heading: { gap: spacing.xxs },
});
