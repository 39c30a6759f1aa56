import type { FilePicker, PickedFile } from '@/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** What the user picks; null cancels. */
  file: PickedFile | null = null;

  async pickFile(): Promise<PickedFile | null> {
    return this.file;
  }
}
