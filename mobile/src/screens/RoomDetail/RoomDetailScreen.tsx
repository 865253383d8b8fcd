import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function RoomDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="RoomDetail" />}>{null}</Screen>;
}
