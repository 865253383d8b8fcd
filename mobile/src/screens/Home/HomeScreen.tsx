import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function HomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Home" />}>{null}</Screen>;
}
