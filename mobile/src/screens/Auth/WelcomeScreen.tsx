import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function WelcomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Welcome" />}>{null}</Screen>;
}
