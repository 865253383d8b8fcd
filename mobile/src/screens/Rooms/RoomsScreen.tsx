import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function RoomsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Rooms" />}>{null}</Screen>;
}
