import { render } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider, UiProvider } from '../src/components/ui';

function UiProviders({ children }: React.PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <UiProvider SheetTextInput={TextInput}>
        <SheetProvider>{children}</SheetProvider>
      </UiProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component with the UI kit's providers, without the navigator or the database. */
export function renderUi(element: React.ReactElement) {
  return render(element, { wrapper: UiProviders });
}
