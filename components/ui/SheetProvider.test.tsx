import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { SheetContainer, SheetProvider } from './SheetProvider';

function renderTree(sheetCount: number): ReactElement {
  return (
    <SheetProvider>
      <Text>Screen content</Text>
      {/* The wrapper keeps the iOS prop, which hides siblings, from deciding the result. */}
      <View>
        {Array.from({ length: sheetCount }, (_, index) => (
          <SheetContainer key={index} />
        ))}
      </View>
    </SheetProvider>
  );
}

test('an open sheet hides the screen from screen readers', () => {
  render(renderTree(1));

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('the screen stays hidden while one of two sheets is open', () => {
  render(renderTree(2));

  screen.rerender(renderTree(1));

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('the screen is accessible again after the last sheet has closed', () => {
  render(renderTree(1));

  screen.rerender(renderTree(0));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
