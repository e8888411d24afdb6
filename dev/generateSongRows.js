const TITLE_WORDS =
  `after ain’t all alley anthem back big bright café city corazón crazy dance don't
  dream électrique every fire forever girl golden heart highway home island jump kings last legend
  light love midnight money never night ocean one over party queen rain ready river rock run shake
  sky star summer sweet the thunder tonight under up victory walk wild world you young zero 夜 ガラス
  사랑 звезда 99`.split(/\s+/);
const FIRST_NAMES = `Ana Beyla Björn Carlos DJ Dolly Eddie Frankie Grace Hank Imani José Kit Lil Mø
  Nina Otis P!per Quinn Rosa Sly The Uma Vic Willa Yuki Zoë`.split(/\s+/);
const LAST_NAMES =
  `Arrows Banks Ca$h Drifters Echo Flores Giants Harbor Iron Jets Knight López Motors
  North O’Neil Parade Rivers Stone Tigers Union Vega Wolves`.split(/\s+/);
const TITLE_SUFFIXES = [...Array(12).fill(''), ' (Live)', ' - 2011 Remaster', ', Pt. 2'];
const TRACKS_PER_ALBUM = 11;

/** Returns `getRandomIndex(count)`, backed by a Park–Miller generator with a fixed seed. */
function createRandomSource() {
  let state = 20270110;
  return count => {
    state = (state * 48271) % 2147483647;
    return state % count;
  };
}

/** Returns MusicLibrary rows with accents, punctuation and other scripts. Every run is identical. */
export function generateSongRows(songCount) {
  const getRandomIndex = createRandomSource();
  const pickValue = values => values[getRandomIndex(values.length)];
  const buildName = () => `${pickValue(FIRST_NAMES)} ${pickValue(LAST_NAMES)}`;
  const buildTitle = () =>
    Array.from({ length: 2 + getRandomIndex(3) }, () => pickValue(TITLE_WORDS))
      .map(word => word[0].toUpperCase() + word.slice(1))
      .join(' ');

  let albumTags = null;
  return Array.from({ length: songCount }, (_, index) => {
    if (index % TRACKS_PER_ALBUM === 0) {
      const artist = getRandomIndex(4) === 0 ? `${buildName()} & ${buildName()}` : buildName();
      albumTags = { artist, album: buildTitle(), albumId: `album-${index}` };
    }
    return {
      libraryItemId: `generated-${index}`,
      title: buildTitle() + pickValue(TITLE_SUFFIXES),
      ...albumTags,
      trackNumber: (index % TRACKS_PER_ALBUM) + 1,
      durationSec: 120 + getRandomIndex(200),
      playable: true,
    };
  });
}
