import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareContent } from '../../actions/shareContent';
import { translate } from '../../locales';
import type { CapturableView } from '../../services/sharing';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { getRoomImageSource } from '../dollhouse';
import { artStyles } from '../dollhouse/artStyles';
import { PhotoLabel } from '../dollhouse/PhotoLabel';
import { PhotoFrame } from '../photos/PhotoFrame';
import { Text } from '../ui';

export type ShareCardProps = {
  content: ShareContent;
  /** Called when every image is displayed. An earlier capture would have blank frames. */
  onReady: (view: CapturableView) => void;
  onError: () => void;
};

const APP_ICON = require('../../../assets/images/icon.png') as number;
const CARD_WIDTH = 360;

/** The layout of the share image. It is mounted outside the viewport, only to be captured. */
export function ShareCard({ content, onReady, onError }: ShareCardProps): ReactElement {
  const { title, minuteCount, roomType, panels } = content;
  const { colors } = useTheme();
  const cardRef = useRef<CapturableView>(null);
  const pendingImagesRef = useRef(new Set(['icon', ...panels.map(({ slot }) => slot)]));
  const minutes = translate('celebration.minutes', { count: minuteCount });

  function markDisplayed(imageName: string): void {
    pendingImagesRef.current.delete(imageName);
    if (pendingImagesRef.current.size === 0 && cardRef.current) onReady(cardRef.current);
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={cardRef}
        collapsable={false}
        style={[styles.card, { backgroundColor: colors.gradientTint }]}
      >
        <Text variant="letterTitle" allowFontScaling={false}>
          {title}
        </Text>
        {panels.map((panel) => (
          <PhotoFrame key={panel.slot}>
            <Image
              testID="share-image"
              source={
                'uri' in panel ? { uri: panel.uri } : getRoomImageSource(roomType, panel.state)
              }
              cachePolicy="memory"
              loading="eager"
              onDisplay={() => markDisplayed(panel.slot)}
              onError={onError}
              style={artStyles.fill}
            />
            <PhotoLabel slot={panel.slot} />
          </PhotoFrame>
        ))}
        <View style={styles.footer}>
          <Text variant="rowStrong" allowFontScaling={false} style={styles.result}>
            {translate('sharing.result', { minutes })}
          </Text>
          <Image
            testID="share-image"
            source={APP_ICON}
            loading="eager"
            onDisplay={() => markDisplayed('icon')}
            onError={onError}
            style={styles.icon}
          />
          <Text variant="section" tone="accent" allowFontScaling={false}>
            {translate('sharing.appName')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -10 * CARD_WIDTH },
  card: { width: CARD_WIDTH, gap: spacing.sm, padding: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  result: { flex: 1 },
  icon: { width: sizes.iconLarge, height: sizes.iconLarge, borderRadius: radii.thumbnail },
});
