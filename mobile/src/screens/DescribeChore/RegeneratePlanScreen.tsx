import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function RegeneratePlanScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="RegeneratePlan" />}>{null}</Screen>;
}
