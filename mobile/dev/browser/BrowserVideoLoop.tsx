import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import type { VideoLoopProps } from '../../src/services/videoLoop';

const STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** expo-video's web player leaves the rejection of a refused or aborted `play()` unhandled. */
export function BrowserVideoLoop({ source }: VideoLoopProps): ReactElement {
  return <video src={Asset.fromModule(source).uri} autoPlay loop muted playsInline style={STYLE} />;
}
