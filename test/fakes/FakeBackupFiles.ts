export function createFile(content) {
  const bytes = Buffer.from(content);
  return { sizeInBytes: bytes.length, readBytes: async () => bytes, release() {} };
}

export class FakeBackupFiles {
  sharedFiles = [];
  /** The file that the picker returns. Null is a cancelled picker. */
  pickedFile = null;

  async shareFile(fileName, text) {
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile() {
    return this.pickedFile;
  }

  selectContent(content) {
    this.pickedFile = createFile(content);
  }
}
