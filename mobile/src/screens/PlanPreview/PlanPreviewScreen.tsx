import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function PlanPreviewScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PlanPreview" />}>{null}</Screen>;
}
