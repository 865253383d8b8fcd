import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoComparison } from '../../components/photos/PhotoComparison';
import { usePhotoCapture } from '../../components/photos/usePhotoCapture';
import { Button, Notice, Screen, Text, useAndroidBack, useAnnouncement } from '../../components/ui';
import { useSessionPhotos } from '../../hooks/photos';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Viewfinder } from './Viewfinder';

/** The session is already completed here, so every exit leads to its celebration. */
export function AfterPhotoScreen({
  route,
  navigation,
}: StackScreenProps<'AfterPhoto'>): ReactElement {
  const { sessionId } = route.params;
  const showCelebration = useCallback(() => {
    // A photo can finish saving after Skip, when `replace` would remove another screen.
    if (navigation.isFocused()) navigation.replace('Celebration', { sessionId });
  }, [navigation, sessionId]);
  const hasBeforePhoto = useSessionPhotos(sessionId).data?.before !== undefined;
  const capture = usePhotoCapture({ sessionId, slot: 'after' }, showCelebration);
  const { pendingSource, deniedSource } = capture;
  const title = translate('photos.afterTitle');
  useAnnouncement(title);
  useAndroidBack(showCelebration);

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      hasFooterText
      footer={
        <>
          {deniedSource !== null && (
            <Notice
              icon="camera-outline"
              message={translate(`photos.denied.${deniedSource}`)}
              action={{
                label: translate('photos.openSettings'),
                onPress: capture.openSystemSettings,
              }}
            />
          )}
          {deniedSource !== 'camera' && (
            <Button
              icon="camera-outline"
              label={translate('photos.camera')}
              isLoading={pendingSource === 'camera'}
              isDisabled={pendingSource === 'library'}
              onPress={() => capture.capturePhoto('camera')}
            />
          )}
          {deniedSource !== 'library' && (
            <Button
              variant="secondary"
              label={translate('photos.library')}
              isLoading={pendingSource === 'library'}
              isDisabled={pendingSource === 'camera'}
              onPress={() => capture.capturePhoto('library')}
            />
          )}
          <Button
            variant="text"
            label={translate('photos.skip')}
            accessibilityLabel={translate('photos.skipLabel')}
            onPress={showCelebration}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {translate(hasBeforePhoto ? 'photos.afterMessageWithBefore' : 'photos.afterMessage')}
        </Text>
      </View>
      <PhotoComparison sessionId={sessionId} fallback={<Viewfinder />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  heading: { gap: spacing.xxs },
});
