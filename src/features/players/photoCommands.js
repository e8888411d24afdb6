/**
 * Deletes those of `fileNames` that no player has; null entries are ignored. Never rejects: a file
 * that remains is deleted by deleteUnusedPhotos at the next launch.
 */
export const releasePhotos =
  fileNames =>
  async (dispatch, getState, { persistence, photos }) => {
    const usedFileNames = new Set(
      Object.values(getState().records.players).map(player => player.photoPath),
    );
    const unusedFileNames = fileNames.filter(name => name !== null && !usedFileNames.has(name));
    // Until the write succeeds, the stored records may still refer to these files.
    if (unusedFileNames.length > 0 && (await persistence.flushWrites())) {
      await Promise.allSettled(unusedFileNames.map(name => photos.deletePhoto(name)));
    }
  };

/**
 * Deletes the files that a kill or a failed write left behind. It would delete an open editor's
 * draft photo too, so it runs only at launch. Never rejects.
 */
export const deleteUnusedPhotos =
  () =>
  (dispatch, getState, { photos }) =>
    Promise.allSettled([
      photos.deleteTemporaryCopies(),
      photos.listPhotos().then(fileNames => dispatch(releasePhotos(fileNames))),
    ]);
