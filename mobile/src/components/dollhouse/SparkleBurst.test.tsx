import { render, screen } from '@testing-library/react-native';

import { SparkleBurst } from './SparkleBurst';

it('does not play on mount', async () => {
  await render(<SparkleBurst trigger={2} />);

  expect(screen.container.children).toHaveLength(0);
});

it('plays when trigger increases', async () => {
  await render(<SparkleBurst trigger={2} />);

  await screen.rerender(<SparkleBurst trigger={3} />);

  expect(screen.container.children).toHaveLength(1);
});

it('does not play when trigger decreases', async () => {
  await render(<SparkleBurst trigger={2} />);

  await screen.rerender(<SparkleBurst trigger={1} />);

  expect(screen.container.children).toHaveLength(0);
});
