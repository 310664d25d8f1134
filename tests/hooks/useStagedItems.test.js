import { renderHook } from '@testing-library/react-native';
import { useStagedItems } from '../../src/hooks/useStagedItems';

/** Returns the result of each render that follows the change. */
const replaceItems = (oldItems, newItems) => {
  const results = [];
  const { rerender } = renderHook((items) => results.push(useStagedItems(items, 2)), {
    initialProps: oldItems,
  });
  rerender(newItems);
  return results.slice(1);
};

test('the first items change at once, and the rest in the next render', () => {
  expect(replaceItems([1, 2, 3], [4, 5, 6, 7])).toEqual([
    [4, 5, 3],
    [4, 5, 6, 7],
  ]);
});

test('a short list never shows an old item', () => {
  expect(replaceItems([1, 2, 3], [4])[0]).toEqual([4]);
});
