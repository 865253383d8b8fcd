import { loadShareContent, type ShareContent } from '../actions/shareContent';
import type { Session } from '../db/sessions';
import { useAction } from './useAction';

export function useLoadShareContent(): (session: Session) => Promise<ShareContent> {
  return useAction(loadShareContent);
}
