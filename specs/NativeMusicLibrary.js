// @flow strict-local

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Tags as the platform reports them. src/features/songs/songTags.js interprets them. */
export type SongRow = {
  libraryItemId: string,
  title?: ?string,
  artist?: ?string,
  album?: ?string,
  albumArtist?: ?string,
  albumId?: ?string,
  fileName?: ?string,
  isCompilation: boolean,
  isExplicit?: boolean,
  discNumber?: number,
  trackNumber: number,
  durationSec: number,
  playable: boolean,
  // 'cloud' or 'protected' when playable is false.
  unplayableReason?: ?string,
  url?: ?string,
};

export type PlaylistRow = {
  playlistId: string,
  name?: ?string,
  libraryItemIds: Array<string>,
};

export type SongPage = { items: Array<SongRow>, totalCount: number };
export type PlaylistPage = { items: Array<PlaylistRow>, totalCount: number };

export interface Spec extends TurboModule {
  // Both resolve with 'notAsked', 'granted', 'denied' or 'restricted', and never reject.
  +getPermission: () => Promise<string>;
  +requestPermission: () => Promise<string>;
  // Songs are in title order. An offset of 0 runs the query; later offsets read the same result.
  +listSongs: (offset: number, limit: number) => Promise<SongPage>;
  +listPlaylists: (offset: number, limit: number) => Promise<PlaylistPage>;
  +resolveItem: (libraryItemId: string) => Promise<?SongRow>;
  // Resolves with a JPEG data URL.
  +getArtworkUrl: (libraryItemId: string, sizePx: number) => Promise<?string>;
  +onLibraryChange: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('MusicLibrary'): Spec);
