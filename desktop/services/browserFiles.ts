import type { DroppedFile } from '@/services/FileDrop';

interface FileDialogOptions {
  accept?: string;
  multiple?: boolean;
}

/** Opens the browser's file dialog. Returns no files when the user cancels. */
export function showFileDialog({ accept = '', multiple = false }: FileDialogOptions = {}): Promise<
  File[]
> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // Safari fires no event on an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    function resolveWithSelection(): void {
      input.remove();
      resolve([...(input.files ?? [])]);
    }

    input.addEventListener('change', resolveWithSelection);
    input.addEventListener('cancel', resolveWithSelection);
    input.click();
  });
}

export function createRangeReader(file: File): DroppedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // The browser reads the user's file in place, so there is no copy to delete.
    release: () => Promise.resolve(),
  };
}
