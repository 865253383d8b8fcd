import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LoopPlayStateContext } from '../components/loopPlayState';

type ScreenLayoutProps = { children: ReactElement };

function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  const playState = useIsFocused() ? 'running' : 'paused';
  return <LoopPlayStateContext value={playState}>{children}</LoopPlayStateContext>;
}

/** A navigator calls `screenLayout` as a function, so it cannot use hooks itself. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
