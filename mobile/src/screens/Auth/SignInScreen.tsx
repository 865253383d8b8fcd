import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';

export function SignInScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SignIn" />}>{null}</Screen>;
}
