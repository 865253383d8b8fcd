import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** `color` is the six-digit hex colour behind the content. */
type FooterFadeProps = { color: string };

export const FOOTER_FADE_HEIGHT = spacing.md;

/** A child of a pinned footer. Content fades out above the footer, which shows that it scrolls. */
export function FooterFade({ color }: FooterFadeProps): ReactElement {
  return <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
