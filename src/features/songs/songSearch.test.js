import fc from 'fast-check';

import { buildSearchIndex, searchSongs } from './songSearch';

const SEED = 20270110;
const UNRELATED_SONG = { title: 'Zzz', artist: 'Qqq', album: 'Xxx' };

function searchTitles(songs, query) {
  return searchSongs(buildSearchIndex(songs), query).map(song => song.title);
}

const MATCHES_BY_KIND = {
  'case, spaces and accents': [
    [' BEYONCE ', 'Beyoncé'],
    ['beyoncé', 'Beyonce'],
    ['beyoncé', 'Beyonce\u0301'],
    ['motley \t crue', 'Mötley\u00a0Crüe'],
    ['son tung', 'Sơn Tùng'],
    ['istanbul', 'İSTANBUL'],
    ['queen', 'Ｑｕｅｅｎ'],
    ['queen', 'Qu\u200been'],
  ],
  'letters that do not decompose': [
    ['mo', 'MØ'],
    ['mø', 'Mo'],
    ['strasse', 'Straße'],
    ['aenima', 'Ænima'],
    ['coeur', 'Cœur'],
    ['lodz', 'Łódź'],
    ['thor', 'Þór'],
    ['den', 'Đen'],
    ['simarik', 'Şımarık'],
  ],
  'apostrophes and punctuation': [
    ['aint', 'Ain’t'],
    ["ain't", 'Ain’t'],
    ['ain’t', 'Aint'],
    ['dont', 'Don´t'],
    ['acdc', 'AC/DC'],
    ['ac dc', 'AC/DC'],
    ['ac/dc', 'ACDC'],
    ['ymca', 'Y.M.C.A.'],
    ['jay-z', 'JAY Z'],
    ['blink182', 'blink‐182'],
    ['mr. brightside', 'Mr Brightside'],
  ],
  'words typed as one': [
    ['allstar', 'All Star'],
    ['onerepublic', 'One Republic'],
    ['all star', 'Allstar'],
  ],
  'stylized names and conjunctions': [
    ['pink', 'P!nk'],
    ['p!nk', 'P!nk'],
    ['p!nk', 'Pink'],
    ['kesha', 'Ke$ha'],
    ['asap', 'A$AP Rocky'],
    ['dolla sign', 'Ty Dolla $ign'],
    ['panic at the disco', 'Panic! At The Disco'],
    ['hall and oates', 'Hall & Oates'],
    ['hall & oates', 'Hall and Oates'],
    ['r and b', 'R&B'],
    ['dan and shay', 'Dan + Shay'],
    ['guns and roses', "Guns N' Roses"],
    ['rock n roll', 'Rock & Roll'],
  ],
  'other scripts': [
    ['夜', '夜に駆ける'],
    ['駆', '夜に駆ける'],
    ['ガ', 'カ\u3099ラス'],
    ['ｶﾞ', 'ガラス'],
    ['스타일', '강남스타일'],
    ['КИНО', 'Кино'],
    ['елка', 'Ёлка'],
    ['ΚΟΣ', 'κόσμος'],
    ['حبيبي', 'حَبِيبِي'],
    ['दिल', 'दिल से'],
  ],
  'symbols and pattern characters': [
    ['!!!', '!!!'],
    ['÷', '÷'],
    ['+', '+'],
    ['(', 'Song (Live)'],
    ['(live', 'Song (Live)'],
    ['*nsync', 'NSYNC'],
    ['❤', 'I ❤️ You'],
  ],
};

describe.each(Object.entries(MATCHES_BY_KIND))('%s', (kind, matches) => {
  test.each(matches)('%j finds %j in the title, artist or album', (query, tag) => {
    const songs = ['title', 'artist', 'album'].map(field => ({ ...UNRELATED_SONG, [field]: tag }));

    expect(searchSongs(buildSearchIndex([UNRELATED_SONG, ...songs]), query)).toEqual(songs);
  });
});

test.each([
  ['ガ', 'カラス'],
  ['カ', 'ガラス'],
  ['は', 'ぱ'],
  ['мой', 'мои'],
  ['दल', 'दिल'],
  ['!!!', 'P!nk'],
  ['!!!', 'Help!'],
  ['.*', 'Anything'],
  ['[a-z]', 'Anything'],
  ['\\', 'Anything'],
  ["'", 'Anything'],
])('%j does not find %j', (query, title) => {
  expect(searchTitles([{ title }], query)).toEqual([]);
});

describe('several words', () => {
  const songs = [
    { title: 'Thunderstruck', artist: 'AC/DC', album: 'The Razors Edge' },
    { title: 'Thunder', artist: 'Imagine Dragons', album: 'Evolve' },
    { title: 'Thunder Road', artist: '!!!', album: 'Covers' },
  ];

  test.each(['thunder acdc', 'acdc thunder', 'edge dc thunder', 'Thunderstruck - AC/DC'])(
    '%j must match in full, across tags and in any order',
    query => {
      expect(searchTitles(songs, query)).toEqual(['Thunderstruck']);
    },
  );

  test('a name made of symbols narrows the results', () => {
    expect(searchTitles(songs, 'thunder !!!')).toEqual(['Thunder Road']);
  });

  test('one word does not match across two tags', () => {
    expect(searchTitles(songs, 'thunderimagine')).toEqual([]);
  });
});

describe('rank order', () => {
  test('is title prefix, title word, artist or album word, then part of a word', () => {
    const songs = [
      { title: 'Batting Glove' },
      { title: 'Celebrity', artist: 'Love Club' },
      { title: 'Crazy Love' },
      { title: 'Lovely Day' },
    ];

    expect(searchTitles(songs, 'love')).toEqual(songs.map(song => song.title).reverse());
  });

  test('counts a punctuated title as a prefix match', () => {
    const songs = [{ title: 'At the YMCA' }, { title: 'Y.M.C.A.' }];

    expect(searchTitles(songs, 'ymca')).toEqual(['Y.M.C.A.', 'At the YMCA']);
  });

  test('puts initials in sequence before the same letters scattered', () => {
    const songs = [{ title: 'Every Morning Rain' }, { title: 'Stand', artist: 'R.E.M.' }];

    expect(searchTitles(songs, 'r.e.m.')).toEqual(['Stand', 'Every Morning Rain']);
  });

  test('is title order within one rank', () => {
    const songs = [{ title: 'Track 10' }, { title: 'Track 2' }, { title: 'Track' }];

    expect(searchTitles(songs, 'track')).toEqual(['Track', 'Track 2', 'Track 10']);
  });
});

test('a blank query returns every song', () => {
  expect(searchTitles([{ title: 'B' }, { title: 'A' }], '  ')).toEqual(['A', 'B']);
});

test.each(['null', 'undefined'])('absent tags do not match %j', query => {
  expect(searchTitles([{ title: null, artist: undefined }], query)).toEqual([]);
});

test('any title finds its own song', () => {
  const titles = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(titles, title => {
      expect(searchTitles([{ title }], title)).toEqual([title]);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test.each(['P!nk', 'Ke$ha', 'Ty Dolla $ign', 'Hall & Oates', '(I Can’t Get No) Satisfaction'])(
  '%j stays in the results after every keystroke',
  title => {
    const queries = [...title].map((_, index) => title.slice(0, index + 1));

    expect(queries.filter(query => searchTitles([{ title }], query).length === 0)).toEqual([]);
  },
);
