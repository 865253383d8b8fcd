import { type ReactElement, use, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { motion } from '../../theme';
import { GetIsSheetClosedContext } from './sheetContext';

/** While a returned promise is pending, the control ignores further presses. */
export type PressHandler = () => unknown;

type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);
  const getIsSheetClosed = use(GetIsSheetClosedContext);

  function handlePress(): void {
    if (isPendingRef.current || getIsSheetClosed()) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
});
