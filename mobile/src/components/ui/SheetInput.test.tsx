import { render, screen, userEvent } from '@testing-library/react-native';

import { SheetInput } from './SheetInput';

it('keeps later keystrokes when value reflects an earlier one', async () => {
  await render(<SheetInput aria-label="Name" value="" />);
  await userEvent.type(screen.getByLabelText('Name'), 'Attic');

  await screen.rerender(<SheetInput aria-label="Name" value="At" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
});

it('shows a value that was not typed', async () => {
  await render(<SheetInput aria-label="Name" value="" />);
  await userEvent.type(screen.getByLabelText('Name'), 'Attic');

  await screen.rerender(<SheetInput aria-label="Name" value="Kitchen" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen');
});
