import { screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Text } from '.';
import { SheetContainer } from './SheetProvider';

function Screen({ sheetTitles }: { sheetTitles: string[] }) {
  return (
    <>
      <Text>Rooms</Text>
      {sheetTitles.map((title) => (
        <SheetContainer key={title}>
          <Text>{title}</Text>
        </SheetContainer>
      ))}
    </>
  );
}

/** Ignores `aria-modal`, as Android does. */
function isAriaHidden(text: string) {
  let element = screen.getByText(text, { includeHiddenElements: true }).parent;
  while (element !== null && element.props['aria-hidden'] === undefined) element = element.parent;
  return element?.props['aria-hidden'];
}

it('hides the screen behind a sheet from screen readers', async () => {
  await renderUi(<Screen sheetTitles={['Rename']} />);

  expect(['Rooms', 'Rename'].map(isAriaHidden)).toEqual([true, false]);
});

it('hides a sheet behind another sheet', async () => {
  await renderUi(<Screen sheetTitles={['Rename', 'Discard']} />);

  expect(['Rename', 'Discard'].map(isAriaHidden)).toEqual([true, false]);
});

it('reveals the screen after its last sheet closes', async () => {
  await renderUi(<Screen sheetTitles={['Rename']} />);

  await screen.rerender(<Screen sheetTitles={[]} />);

  expect(isAriaHidden('Rooms')).toBe(false);
});
