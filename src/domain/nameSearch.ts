/** Finds tracks and labels in a list that is already in memory. */
import { searchWords, squeezed } from './text';

interface Searchable {
  searchText: string;
}

/**
 * Items with every word of the query, or with its letters under other spacing and punctuation
 * ("anjuna deep" for "Anjunadeep"). Those that match whole come first; the rest keep their order.
 */
export function searchByName<T extends Searchable>(items: T[], query: string): T[] {
  const words = searchWords(query);
  if (words.length === 0) return items;
  const letters = squeezed(words.join(' '));
  const whole: T[] = [];
  const partial: T[] = [];
  for (const item of items) {
    const itemLetters = squeezed(item.searchText);
    if (itemLetters === letters) whole.push(item);
    else if (itemLetters.includes(letters) || words.every((word) => item.searchText.includes(word)))
      partial.push(item);
  }
  return [...whole, ...partial];
}
