import type { BackupFileService } from '../../src/services/types';

export const browserFiles: BackupFileService = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      sizeInBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release() {},
    };
  },
};
