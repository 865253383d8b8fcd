import { createContext, use } from 'react';

type PlayState = 'running' | 'paused';

/** A covered screen stays mounted, and its endless animations would keep the UI thread busy. */
export const LoopPlayStateContext = createContext<PlayState>('running');

export function useLoopPlayState(): PlayState {
  return use(LoopPlayStateContext);
}
