import fc from 'fast-check';
import { createEntrySearch, NO_FILTERS } from '~/app/lib/collection/select';
import { searchable, searchWords } from '~/app/lib/search/fold';

const createEntry = (title, body) => ({
  foldedTitle: title,
  letter: searchable(body)
});

/** An entry whose letter is read through `readFoldedText`. */
const createObservedEntry = readFoldedText => ({
  foldedTitle: '',
  letter: {
    get folded() {
      return readFoldedText();
    }
  }
});

const createSearch = entries =>
  createEntrySearch(
    { createdAt: entries },
    { filters: NO_FILTERS, sort: 'oldest' },
    0
  );

test('results do not depend on earlier queries', () => {
  const text = maxLength =>
    fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(text(4), text(10)), { minLength: 5 }),
      fc.array(text(5), { minLength: 2 }),
      (capsules, queries) => {
        const entries = capsules.map(([title, body]) =>
          createEntry(title, body)
        );
        const searchEntries = createSearch(entries);
        for (const words of queries.map(searchWords)) {
          expect(searchEntries(words)).toEqual(createSearch(entries)(words));
        }
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('an extended query does not read letters that the previous one excluded', () => {
  const readFoldedText = jest.fn(() => 'the mountain');
  const excluded = createObservedEntry(readFoldedText);
  const matching = createEntry('', 'the lake');
  const searchEntries = createSearch([excluded, matching]);
  searchEntries(['la']);
  readFoldedText.mockClear();

  expect(searchEntries(['lake', 'the'])).toEqual([matching]);
  expect(readFoldedText).not.toHaveBeenCalled();
});

test('Backspace restores the earlier matches without reading a letter', () => {
  const readFoldedText = jest.fn(() => 'the lamp');
  const entry = createObservedEntry(readFoldedText);
  const searchEntries = createSearch([entry]);
  for (const query of ['l', 'la', 'lak', 'lake']) searchEntries([query]);
  readFoldedText.mockClear();

  const results = ['lak', 'la', 'l'].map(query => searchEntries([query]));

  expect(results.map(entries => entries.length)).toEqual([0, 1, 1]);
  expect(readFoldedText).not.toHaveBeenCalled();
});
