import { createEventEmitter } from '../../src/utils/createEventEmitter';

function buildRow(song) {
  const playable = song.playable ?? !song.unplayableReason;
  return { ...song, playable, url: playable ? `library://${song.libraryItemId}` : null };
}

export class FakeMusicLibrary {
  /** The answer that the user gives to the system's permission prompt. */
  promptResult = 'granted';
  /** While this is set, queries reject with it. */
  queryError = null;

  constructor({ songs = [], playlists = [], permission = 'granted' } = {}) {
    this.songs = songs;
    this.playlists = playlists;
    this.permission = permission;
    this.emitter = createEventEmitter();
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'notAsked') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async listItems(kind, { offset, limit }) {
    this.assertReadable();
    const items = kind === 'playlists' ? this.playlists : this.songs;
    const page = items.slice(offset, offset + limit);
    return { items: kind === 'playlists' ? page : page.map(buildRow), totalCount: items.length };
  }

  async resolveItem(libraryItemId) {
    this.assertReadable();
    const song = this.findSong(libraryItemId);
    return song ? buildRow(song) : null;
  }

  async getArtworkUrl(libraryItemId) {
    this.assertReadable();
    return this.findSong(libraryItemId)?.artworkUrl ?? null;
  }

  addListener(listener) {
    return this.emitter.addListener(listener);
  }

  /** Replaces the songs and emits the change event, as a sync does. */
  setSongs(songs) {
    this.songs = songs;
    this.emitter.emitEvent();
  }

  findSong(libraryItemId) {
    return this.songs.find(song => song.libraryItemId === libraryItemId);
  }

  assertReadable() {
    if (this.permission !== 'granted') {
      throw new Error(`permission is "${this.permission}"; expected "granted"`);
    }
    if (this.queryError) {
      throw this.queryError;
    }
  }
}
