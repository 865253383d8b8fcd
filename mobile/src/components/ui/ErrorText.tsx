import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type ErrorTextProps = { message: string };

/** An inline error for a control other than a text field. */
export function ErrorText({ message }: ErrorTextProps): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="secondary" tone="error">
      {message}
    </Text>
  );
}
