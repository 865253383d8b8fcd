import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Button, Icon, Spinner, Text } from '../ui';
import { PhotoFrame } from './PhotoFrame';

type PhotoPlaceholderProps = { query: UseQueryResult<string | null> };

/** Stands in for a photo that is downloading, waiting for a connection or unavailable. */
export function PhotoPlaceholder({ query }: PhotoPlaceholderProps): ReactElement {
  const isOnline = useIsOnline();
  if (query.isFetching) {
    return (
      <PhotoFrame>
        <Spinner />
      </PhotoFrame>
    );
  }

  const failure = isOnline ? 'loadFailed' : 'offline';
  const reason = query.isError ? failure : 'missing';
  return (
    <PhotoFrame>
      <Icon
        name={reason === 'offline' ? 'cloud-offline-outline' : 'image-outline'}
        size={sizes.iconLarge}
        tone="secondary"
      />
      <Text tone="secondary" align="center" style={styles.message}>
        {translate(`photos.${reason}`)}
      </Text>
      {reason === 'loadFailed' && (
        <Button
          variant="text"
          size="small"
          label={translate('common.tryAgain')}
          onPress={() => query.refetch()}
        />
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxl },
});
