import type { ComponentProps, ReactElement } from 'react';

import { Companion } from './companion';
import { EmptyState, Screen } from './ui';

const COMPANION_SIZE = 140;

type FailureScreenProps = Omit<ComponentProps<typeof EmptyState>, 'illustration'>;

export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState illustration={<Companion pose="thinking" size={COMPANION_SIZE} />} {...props} />
    </Screen>
  );
}
