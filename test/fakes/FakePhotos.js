/** An in-memory `photos` service. */
export class FakePhotos {
  /** The status that `pickPhoto` resolves to. */
  pickStatus = 'picked';
  /** The `source` of every `pickPhoto` call. */
  pickedSources = [];
  /** While this is set, deletions reject with it. */
  deleteError = null;

  constructor({ fileNames = [] } = {}) {
    this.fileNames = [...fileNames];
  }

  async pickPhoto(source) {
    this.pickedSources.push(source);
    if (this.pickStatus !== 'picked') {
      return { status: this.pickStatus };
    }
    const fileName = `picked-${this.pickedSources.length}.jpg`;
    this.fileNames.push(fileName);
    return { status: 'picked', fileName };
  }

  getPhotoUri(fileName) {
    return `file:///player-photos/${fileName}`;
  }

  async listPhotos() {
    return [...this.fileNames];
  }

  async deletePhoto(fileName) {
    this.assertWritable();
    this.fileNames = this.fileNames.filter(name => name !== fileName);
  }

  async deleteAllPhotos() {
    this.assertWritable();
    this.fileNames = [];
  }

  async deleteTemporaryCopies() {
    this.assertWritable();
  }

  assertWritable() {
    if (this.deleteError) {
      throw this.deleteError;
    }
  }
}
