import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { usePreferences, useUpdatePreferences } from '../../hooks/account';

/** Keeps an oversized paste out of the settings store. */
const MAX_STORED_LENGTH = 2_000;

/** State for the chore field. It survives a kill, and is discarded when the user leaves the screen. */
export function useChoreText(): [string, (text: string) => void] {
  const navigation = useNavigation();
  const { key } = useRoute();
  const updatePreferences = useUpdatePreferences();
  const [text, setText] = useState(usePreferences().unsentChoreText);

  const storeText = useCallback(
    (value: string) => {
      // On a full disk the text remains in the field, and submitting it reports the failure.
      updatePreferences({ unsentChoreText: value.slice(0, MAX_STORED_LENGTH) }).catch(() => {});
    },
    [updatePreferences],
  );

  useEffect(() => storeText(text), [storeText, text]);

  useEffect(
    () => () => {
      // Android also unmounts the screen when it destroys the activity, with the route intact.
      const hasLeft = !navigation.getState()?.routes.some((route) => route.key === key);
      if (hasLeft) storeText('');
    },
    [navigation, key, storeText],
  );

  return [text, setText];
}
