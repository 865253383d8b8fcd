import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LegalLinks } from '../../components/account/LegalLinks';
import { CompanionMessage } from '../../components/companion';
import { Dollhouse, getDollhouseAspectRatio } from '../../components/dollhouse';
import { Button, Screen, Text } from '../../components/ui';
import type { DollhouseRoom } from '../../domain/dollhouseLayout';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useContentWidth, useIsLargeText } from '../../theme';
import { AppleSignInButton } from './AppleSignInButton';

const MAX_HOUSE_HEIGHT_RATIOS = { regular: 0.38, largeText: 0.2 };

const ILLUSTRATION_ROOMS: DollhouseRoom[] = [
  { id: 'kitchen', name: '', icon: 'kitchen' },
  { id: 'bedroom', name: '', icon: 'bedroom' },
];

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { height } = useWindowDimensions();
  const heightRatio = MAX_HOUSE_HEIGHT_RATIOS[useIsLargeText() ? 'largeText' : 'regular'];
  const houseWidth = Math.min(
    useContentWidth(),
    height * heightRatio * getDollhouseAspectRatio(ILLUSTRATION_ROOMS.length),
  );

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={translate('auth.continueWithEmail')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <AppleSignInButton />
          <View style={styles.links}>
            <LegalLinks />
          </View>
        </>
      }
    >
      <View aria-hidden style={styles.house}>
        <Dollhouse rooms={ILLUSTRATION_ROOMS} state={1} width={houseWidth} />
      </View>
      <View>
        <Text variant="display">{translate('auth.appName')}</Text>
        <Text variant="lead" tone="secondary">
          {translate('auth.tagline')}
        </Text>
      </View>
      <CompanionMessage pose="wave" message={translate('auth.greeting')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.md },
  house: { alignItems: 'center' },
  // The links' touch targets already provide the space around their text.
  links: { marginVertical: -spacing.xs },
});
