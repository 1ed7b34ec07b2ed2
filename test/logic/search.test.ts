import fc from 'fast-check';
import { fold, searchable, searchWords } from '~/app/lib/search/fold';
import { markWords, snippetOf } from '~/app/lib/search/marks';

/** The text with what the query matches between ⟦ and ⟧. */
const marked = (text, query) =>
  markWords(text, searchWords(query))
    .map(piece => (piece.marked ? `⟦${piece.text}⟧` : piece.text))
    .join('');

const snippet = (text, query) =>
  snippetOf(searchable(text), searchWords(query));

test.each([
  ['cafe', 'At the ⟦CAFÉ⟧ again'],
  ['CAFÉ', 'At the ⟦cafe⟧ again'],
  ['caf\u00E9', 'e\u0301e\u0301 ⟦cafe\u0301⟧!'],
  ['cafe\u0301', '⟦caf\u00E9⟧'],
  ['lake house', 'The ⟦house⟧ by the ⟦lake⟧'],
  ['ana', 'B⟦anana⟧s'],
  ['istanbul', 'İİİ ⟦İstanbul⟧’da'],
  ['ISIK', 'bir ⟦ışık⟧ var'],
  ['strasse', 'Große ⟦Straße⟧ 5'],
  ['straße', '⟦STRASSE⟧ ⟦STRAẞE⟧'],
  ['gros', '⟦Groß⟧e'],
  ['ΟΔΟΣ', 'η ⟦οδός⟧ μου'],
  ['κος', '⟦Κόσ⟧μος'],
  ['елка', 'Наша ⟦Ёлка⟧'],
  ['محمد', 'يا ⟦مُحَمَّدٌ⟧ هنا'],
  ['احمد', '⟦أحـــمد⟧'],
  ['שלום', '⟦שָׁלוֹם⟧ עולם'],
  ['soren lodz', '⟦Søren⟧ in ⟦Łódź⟧'],
  ['da nang', '⟦Đà⟧ ⟦Nẵng⟧'],
  ['coeur aero', '⟦Cœur⟧ på ⟦Ærø⟧'],
  ['tokyo 2030', '⟦ＴＯＫＹＯ⟧・⟦２０３０⟧'],
  ['office', 'The ⟦oﬃce⟧ party'],
  ['ガイド', '旅の⟦ｶﾞｲﾄﾞ⟧です'],
  ['北京', '我们明年去⟦北京⟧旅行'],
  ['京都\u3000さくら', '春に⟦京都⟧で⟦さくら⟧を見た'],
  ['がっこう', 'あの⟦か\u3099っこう⟧へ'],
  ['한국', `나의 ⟦${'한국'.normalize('NFD')}⟧어`],
  ['ㅋㅋ', '⟦ㅋㅋ⟧ㅠㅠ'],
  ['किताब', 'मेरी ⟦किताबें⟧ यहाँ'],
  ["don't", 'I ⟦don’t⟧ know'],
  ['don´t', "I ⟦don't⟧ know"],
  ['"yes"', 'She said ⟦“yes”⟧'],
  ['100%', '1000 or ⟦100%⟧'],
  ['a_b', 'axb ⟦a_b⟧'],
  ['[x] (y) .* \\', 'x y ⟦[x]⟧ ⟦(y)⟧ ⟦.*⟧ ⟦\\⟧'],
  ['❤', '😀 ⟦❤️⟧ you'],
  ['👍', 'ok ⟦👍🏽⟧'],
  ['👩', 'us ⟦👨‍👩‍👧⟧!']
])('%s marks %s', (query, expected) => {
  expect(marked(expected.replace(/[⟦⟧]/g, ''), query)).toBe(expected);
});

test.each([
  ['かっこう', 'がっこう'],
  ['パン', 'バン'],
  ['하', '한국'],
  ['कम', 'काम'],
  ['दिन', 'दीन'],
  ['பல', 'பால்'],
  ['ขาว', 'ข้าว'],
  ['%', 'anything'],
  ['_', 'anything']
])('%s does not find %s', (query, text) => {
  expect(fold(text)).not.toContain(fold(query));
});

test('a query of spaces and bare marks has no words', () => {
  expect(searchWords(' \u3000\u200B\u0301\n')).toEqual([]);
});

describe('a snippet', () => {
  const filler = 'and so the days went by '.repeat(300);

  test('is a short letter whole, on one line', () => {
    expect(snippet('Dear me,\n\nthe lake.', 'LAKE')).toBe('Dear me, the lake.');
    expect(snippet('Dear me', 'lake')).toBe('');
  });

  test('shows words that lie far apart, and cuts between words', () => {
    expect(snippet(`${filler}Zoë ${filler}Málaga`, 'malaga zoe')).toBe(
      '…by and so the days went by Zoë and so the days went by and so the days went by and… by and so the days went by Málaga'
    );
  });

  test('is not misled by text that folds longer or shorter', () => {
    for (const before of ['ß ', 'e\u0301\u0323', '…', '😀']) {
      expect(
        snippet(`${before.repeat(6000)}needle${filler}`, 'needle')
      ).toMatch(/^….{9,40}needle.{30,60}…$/u);
    }
  });
});

test('any stretch of any text is found, shown and marked in place', () => {
  const characters = fc.array(
    fc.constantFrom(
      ...'aZ9%ßẞİıΣςάЁøŁđＡﬁ…’“中한がㅋㅠ😀𝐀',
      ...[
        'e\u0301',
        'か\u3099',
        'ｶﾞ',
        '\u1112\u1161\u11AB',
        'कि',
        'مُ',
        'שָׁ',
        '👨‍👩‍👧'
      ]
    ),
    { minLength: 1, maxLength: 300, size: 'max' }
  );
  fc.assert(
    fc.property(characters, characters, characters, (before, word, after) => {
      // The brackets appear nowhere else, so the stretch occurs just once.
      const stretch = `(${word.slice(0, 6).join('')})`;
      const text = before.join('') + stretch + after.join('');
      const query = stretch.toUpperCase().normalize('NFD');
      expect(marked(text, query)).toBe(text.replace(stretch, `⟦${stretch}⟧`));
      expect(marked(snippet(text, query), query)).toContain(`⟦${stretch}⟧`);
      expect(snippet(text, query).isWellFormed()).toBe(true);
    }),
    { seed: 31, numRuns: 150 }
  );
});
