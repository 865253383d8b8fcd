import { Suspense, use, type ReactElement } from 'react';

import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { loadDevSettings } from './devSettings';
import { DevMenu } from './menu/DevMenu';

const environmentPromise = loadDevSettings().then((settings) => ({
  settings,
  services: createDevServices(settings),
}));

function LoadedApp(): ReactElement {
  const { settings, services } = use(environmentPromise);
  return <App services={services} overlay={<DevMenu settings={settings} />} />;
}

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
