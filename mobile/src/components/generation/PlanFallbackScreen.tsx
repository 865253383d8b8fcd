import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { QueryFallback } from '../QueryFallback';
import { EmptyState, Screen, ScreenHeader } from '../ui';

type PlanFallbackScreenProps = { queries: UseQueryResult[] };

/** Replaces a plan's screen while `queries` load, after one fails, or if the plan was deleted. */
export function PlanFallbackScreen({ queries }: PlanFallbackScreenProps): ReactElement {
  const navigation = useNavigation();

  function renderBody(): ReactElement {
    if (queries.some((query) => !query.isSuccess || query.isFetching)) {
      return <QueryFallback queries={queries} />;
    }
    return (
      <EmptyState
        title={translate('planPreview.missingTitle')}
        action={{ label: translate('planPreview.missingAction'), onPress: navigation.goBack }}
      />
    );
  }

  return <Screen header={<ScreenHeader onBack={navigation.goBack} />}>{renderBody()}</Screen>;
}
