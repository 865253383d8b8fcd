import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { Session } from '../../db/sessions';
import { useLoadShareContent } from '../../hooks/sharing';
import { translate } from '../../locales';
import type { CapturableView } from '../../services/sharing';
import { ThemeProvider } from '../../theme';
import { Button } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { ShareCard, type ShareCardProps } from './ShareCard';

type ShareButtonProps = { session: Session; size?: 'small' | 'regular' };

export function ShareButton({ session, size }: ShareButtonProps): ReactElement {
  const { sharing } = useServices();
  const loadShareContent = useLoadShareContent();
  const runWithErrorToast = useErrorToast('sharing.failed');
  const [isSharing, setIsSharing] = useState(false);
  const [cardProps, setCardProps] = useState<ShareCardProps | null>(null);

  async function shareSession(): Promise<void> {
    setIsSharing(true);
    await runWithErrorToast(async () => {
      const content = await loadShareContent(session);
      const view = await new Promise<CapturableView>((resolve, reject) =>
        setCardProps({ content, onReady: resolve, onError: reject }),
      );
      await sharing.shareView(view);
    });
    setCardProps(null);
    setIsSharing(false);
  }

  return (
    <View>
      <Button
        variant="secondary"
        size={size}
        label={translate('sharing.share')}
        isLoading={isSharing}
        onPress={shareSession}
      />
      {cardProps && (
        <ThemeProvider appearance="light">
          <ShareCard {...cardProps} />
        </ThemeProvider>
      )}
    </View>
  );
}
