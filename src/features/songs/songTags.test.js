import { interpretSongRow, interpretSongRows } from './songTags';

const interpretTags = tags => interpretSongRow({ libraryItemId: '1', ...tags });

describe.each([null, undefined, '', '  ', '<unknown>', 42])('the tag value %j', value => {
  test('shows as an unknown artist or album', () => {
    expect(interpretTags({ artist: value, album: value })).toMatchObject({
      artist: 'Unknown Artist',
      album: 'Unknown Album',
    });
  });

  test('as a title is replaced by the file name', () => {
    expect(interpretTags({ title: value, fileName: 'walk.up v2.MP3' }).title).toBe('walk.up v2');
  });
});

test('names a song that has neither a title nor a file name', () => {
  expect(interpretTags({}).title).toBe('Unknown Song');
});

test.each([NaN, -1, null, Infinity])('reads durationSec %p as 0', durationSec => {
  expect(interpretTags({ durationSec }).durationSec).toBe(0);
});

test('decodes the disc number from a MediaStore track number', () => {
  expect(interpretTags({ trackNumber: 2003 })).toMatchObject({ discNumber: 2, trackNumber: 3 });
});

test('skips rows without an ID and keeps the others', () => {
  const songs = interpretSongRows([null, { title: 'No ID' }, 'text', { libraryItemId: '7' }]);

  expect(songs.map(song => song.libraryItemId)).toEqual(['7']);
});
