import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BeforePhotoRow } from '../../components/photos/BeforePhotoRow';
import { ErrorState, ListRow, Screen, TextField } from '../../components/ui';
import { createPlanTitle } from '../../domain/generation';
import { LIMITS } from '../../domain/limits';
import { useGeneration } from '../../hooks/generation';
import { useRooms } from '../../hooks/rooms';
import { translate } from '../../locales';
import { getTextErrorMessage } from '../../locales/format';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ChoreDiscardGuard } from './ChoreDiscardGuard';
import { ChoreHeader } from './ChoreHeader';
import { GenerationFooter } from './GenerationFooter';
import { GenerationNotice } from './GenerationNotice';
import { GenerationPendingScreen } from './GenerationPendingScreen';
import { QuickStartList } from './QuickStartList';
import { RoomPicker } from './RoomPicker';
import { useChoreText } from './useChoreText';
import { useOpenLimitPaywall } from './useOpenLimitPaywall';

export function DescribeChoreScreen({
  navigation,
  route,
}: StackScreenProps<'DescribeChore'>): ReactElement {
  const { data: rooms, isError, refetch } = useRooms();
  const openPaywall = useOpenLimitPaywall();
  const generation = useGeneration(
    (planId) => navigation.replace('PlanPreview', { planId }),
    openPaywall,
  );
  const [text, setText] = useChoreText();
  const [selectedRoomId, setSelectedRoomId] = useState(route.params?.roomId ?? null);
  const [isTextSubmitted, setIsTextSubmitted] = useState(false);
  const [isRoomSubmitted, setIsRoomSubmitted] = useState(false);

  const roomId = (rooms?.find(({ id }) => id === selectedRoomId) ?? rooms?.[0])?.id ?? null;
  const textError = getTextErrorMessage(
    text,
    LIMITS.choreText,
    translate('generation.choreRequired'),
  );
  const roomError =
    isRoomSubmitted && roomId === null ? translate('generation.roomRequired') : null;
  const hasManualEntryInNotice = generation.blocker
    ? generation.blocker !== 'signInRequired'
    : generation.failure !== null;

  function requireRoomId(): string | null {
    setIsRoomSubmitted(true);
    // The keyboard can cover the room picker and its error.
    if (roomId === null) Keyboard.dismiss();
    return roomId;
  }

  function submitChore(): void {
    setIsTextSubmitted(true);
    if (textError !== undefined) return;
    const targetRoomId = requireRoomId();
    if (targetRoomId !== null) void generation.start({ roomId: targetRoomId, text });
  }

  function openManualPlan(): void {
    const targetRoomId = requireRoomId();
    if (targetRoomId === null) return;
    generation.cancel();
    navigation.navigate('PlanPreview', { roomId: targetRoomId, title: createPlanTitle(text) });
  }

  return (
    <>
      {generation.isPending ? (
        <GenerationPendingScreen
          subject={text}
          onCancel={generation.cancel}
          onWriteManually={openManualPlan}
        />
      ) : (
        <Screen
          header={<ChoreHeader onClose={navigation.goBack} />}
          hasFooterText
          footer={
            <GenerationFooter
              label={translate('generation.submit')}
              blocker={generation.blocker}
              onPress={submitChore}
              onUpgrade={() => openPaywall(roomId ?? undefined)}
            />
          }
        >
          <View style={styles.form}>
            <GenerationNotice
              generation={generation}
              invalidOutputKey="generation.problem.invalidPlan"
              onWriteManually={openManualPlan}
            />
            <TextField
              label={translate('generation.choreLabel')}
              placeholder={translate('generation.chorePlaceholder')}
              value={text}
              onChangeText={setText}
              error={isTextSubmitted ? textError : null}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              // After a 402 the form mounts again beneath the Paywall.
              autoFocus={navigation.isFocused()}
              multiline
              isLarge
              isLabelHidden
            />
          </View>
          {isError && <ErrorState onRetry={refetch} />}
          {roomId !== null && hasManualEntryInNotice && (
            <QuickStartList roomId={roomId} query={text} isRoomShown />
          )}
          {rooms && (
            <RoomPicker
              rooms={rooms}
              roomId={roomId}
              error={roomError}
              onChange={setSelectedRoomId}
            />
          )}
          {roomId !== null && <BeforePhotoRow roomId={roomId} />}
          {roomId !== null && !hasManualEntryInNotice && (
            <QuickStartList roomId={roomId} query={text} />
          )}
          {!hasManualEntryInNotice && (
            <ListRow
              tone="accent"
              title={translate('generation.writeManually')}
              onPress={openManualPlan}
            />
          )}
        </Screen>
      )}
      <ChoreDiscardGuard text={text} isGenerating={generation.isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
});
