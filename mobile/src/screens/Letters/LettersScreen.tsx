import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function LettersScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Letters" />}>{null}</Screen>;
}
