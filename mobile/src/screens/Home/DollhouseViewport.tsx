import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Dollhouse, getDollhouseAspectRatio } from '../../components/dollhouse';
import { spacing, useTheme } from '../../theme';

type DollhouseViewportProps = Omit<ComponentProps<typeof Dollhouse>, 'width'>;

/** Below this height, as with large type, the whole screen scrolls. */
const MIN_HEIGHT = 160;
/** A house that fits only below this fraction of the width is too small to read, so it scrolls. */
const MIN_WIDTH_FRACTION = 0.55;
const TRANSPARENT_ALPHA = '00';

/** Fills the height that the rest of Home leaves, so no number of rooms moves the actions. */
export function DollhouseViewport(props: DollhouseViewportProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  const aspectRatio = getDollhouseAspectRatio(props.rooms.length);
  const maxHeight = Math.max(MIN_HEIGHT, width / aspectRatio + spacing.xl);
  const fittedWidth = Math.min(width, height * aspectRatio);
  const isScrollable = fittedWidth < width * MIN_WIDTH_FRACTION;
  const transparentBackground = `${colors.background}${TRANSPARENT_ALPHA}`;

  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.viewport, { maxHeight }]}
    >
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={isScrollable}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={[styles.content, isScrollable && styles.scrollingContent]}
      >
        <Dollhouse {...props} width={isScrollable ? width : fittedWidth} />
      </ScrollView>
      {isScrollable && (
        <>
          <LinearGradient
            colors={[colors.background, transparentBackground]}
            style={[styles.fade, styles.topFade]}
          />
          <LinearGradient
            colors={[transparentBackground, colors.background]}
            style={[styles.fade, styles.bottomFade]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: MIN_HEIGHT },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  scrollingContent: { paddingBottom: spacing.lg },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, height: spacing.xs },
  bottomFade: { bottom: 0, height: spacing.xl },
});
