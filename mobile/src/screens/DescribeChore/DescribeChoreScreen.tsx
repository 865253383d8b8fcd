import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function DescribeChoreScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="DescribeChore" />}>{null}</Screen>;
}
