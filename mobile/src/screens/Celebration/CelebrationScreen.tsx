import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function CelebrationScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Celebration" />}>{null}</Screen>;
}
