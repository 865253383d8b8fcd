import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createAuthController, type AuthController, type AuthState } from './authController';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';
import { useRequiredContext } from './useRequiredContext';

const AuthContext = createContext<AuthController | null>(null);

type AuthProviderProps = { children: ReactNode };

export function AuthProvider({ children }: AuthProviderProps): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createAuthController(services));

  useEffect(() => {
    void controller.restore();
    return () => void controller.dispose();
  }, [controller]);

  return <AuthContext value={controller}>{children}</AuthContext>;
}

export function useAuthController(): AuthController {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export function useAuthState(): AuthState {
  return useObservable(useAuthController().state);
}
