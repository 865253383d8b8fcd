import { render, screen } from '@testing-library/react-native';

import { SparkleBurst } from './SparkleBurst';

it('does not play on mount', async () => {
  await render(<SparkleBurst trigger={2} />);

  expect(screen.root).toBeNull();
});

it('plays when trigger increases', async () => {
  await render(<SparkleBurst trigger={2} />);

  await screen.rerender(<SparkleBurst trigger={3} />);

  expect(screen.root).not.toBeNull();
});

it('does not play when trigger decreases', async () => {
  await render(<SparkleBurst trigger={2} />);

  await screen.rerender(<SparkleBurst trigger={1} />);

  expect(screen.root).toBeNull();
});
