import { FileTooLargeError, type Files } from '../../src/services/Files';
import { readBlobBytes, selectFiles } from './selectFiles';

export const browserFiles: Files = {
  async pickFile(maxByteCount) {
    const file = (await selectFiles()).at(0);
    if (file === undefined) {
      return null;
    }
    if (file.size > maxByteCount) {
      throw new FileTooLargeError(file.size, maxByteCount);
    }
    return { name: file.name, bytes: await readBlobBytes(file) };
  },

  async saveFile({ name, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
};
