import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function SessionScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Session" />}>{null}</Screen>;
}
