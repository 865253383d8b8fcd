import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { SpeechBubble } from '../ui/SpeechBubble';
import { Companion } from './Companion';
import type { CompanionPose } from './poseAnimations';

type CompanionMessageProps = { pose: CompanionPose; message: string };

const COMPANION_SIZE = 64;

export function CompanionMessage({ pose, message }: CompanionMessageProps): ReactElement {
  const previousMessage = useRef(message);

  // iOS has no live regions. `queue` lets the current announcement, such as a step, finish first.
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
    previousMessage.current = message;
  }, [message]);

  return (
    <View aria-live="polite" collapsable={false}>
      <SpeechBubble text={message} leading={<Companion pose={pose} size={COMPANION_SIZE} />} />
    </View>
  );
}
