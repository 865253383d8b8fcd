import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';

type PlanFallbackScreenProps = { queries: UseQueryResult[] };

/** Replaces a plan's screen while `queries` load, after one fails, or if the plan was deleted. */
export function PlanFallbackScreen({ queries }: PlanFallbackScreenProps): ReactElement {
  const navigation = useNavigation();

  function renderBody(): ReactElement {
    const failedQuery = queries.find((query) => query.isError);
    if (failedQuery) return <ErrorState onRetry={failedQuery.refetch} />;
    if (queries.some((query) => query.isPending || query.isFetching)) return <LoadingState />;
    return (
      <EmptyState
        title={translate('planPreview.missingTitle')}
        action={{ label: translate('planPreview.missingAction'), onPress: navigation.goBack }}
      />
    );
  }

  return <Screen header={<ScreenHeader onBack={navigation.goBack} />}>{renderBody()}</Screen>;
}
