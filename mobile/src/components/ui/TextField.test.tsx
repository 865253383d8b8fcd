import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderUi } from '../../../test/renderUi';
import { TextField } from './TextField';

it('shows the error in place of the hint', async () => {
  await renderUi(<TextField label="Name" hint="Any name" error="Add a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Add a name');
  expect(screen.queryByText('Any name')).toBeNull();
});

it('announces the error to screen readers', async () => {
  await renderUi(<TextField label="Name" error="That name is taken" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That name is taken');
});
