import type { ReactElement } from 'react';

import { useOpenSession, useRemainderOffer } from '../../hooks/sessions';
import { RemainderOfferRow } from './RemainderOfferRow';
import { ResumeRow } from './ResumeRow';

/** The one row of Home that starts or resumes a session in one tap. */
export function NextSessionRow(): ReactElement | null {
  const { data: openSession } = useOpenSession();
  const { data: expiredSession } = useRemainderOffer();

  if (openSession) return <ResumeRow session={openSession} />;
  if (expiredSession) return <RemainderOfferRow session={expiredSession} />;
  return null;
}
