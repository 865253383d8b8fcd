import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { verifyEmailCode } from '../../src/api/auth';
import { createApiClient } from '../../src/api/client';
import { ListRow, SectionHeader, Text } from '../../src/components/ui';
import { useErrorToast } from '../../src/components/useErrorToast';
import { useAuthController } from '../../src/context/AuthProvider';
import { useServices } from '../../src/context/ServicesContext';

interface DevLogins {
  code: string;
  logins: { email: string; label: string }[];
}

type LoginSectionProps = { onSignIn: () => void };

export function LoginSection({ onSignIn }: LoginSectionProps): ReactElement {
  const services = useServices();
  const { signIn } = useAuthController();
  const runWithErrorToast = useErrorToast();
  const [devLogins, setDevLogins] = useState<DevLogins | null>(null);

  useEffect(() => {
    createApiClient(services)
      .get<DevLogins>('/dev/logins')
      .then(
        ({ data }) => setDevLogins(data),
        () => setDevLogins(null),
      );
  }, [services]);

  async function signInAs(email: string, code: string): Promise<void> {
    const timezone = services.clock.getTimeZone();
    const result = await verifyEmailCode(createApiClient(services), { email, code, timezone });
    onSignIn();
    await signIn(result);
  }

  return (
    <View>
      <SectionHeader title="Test logins" />
      {devLogins === null && <Text tone="secondary">Waiting for {services.apiUrl}</Text>}
      {devLogins?.logins.map(({ email, label }) => (
        <ListRow
          key={email}
          title={label}
          subtitle={email}
          hasChevron
          onPress={() => runWithErrorToast(() => signInAs(email, devLogins.code))}
        />
      ))}
    </View>
  );
}
