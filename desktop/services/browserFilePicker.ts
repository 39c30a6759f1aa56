import type { FilePicker } from '@/services/FilePicker';
import { createRangeReader, showFileDialog } from './browserFiles';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const [file] = await showFileDialog();
    return file ? createRangeReader(file) : null;
  },
};
