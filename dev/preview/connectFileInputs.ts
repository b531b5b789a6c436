import type { FakeFile } from '../fakes/createFakeDocumentPicker';
import type { FakeServices } from '../fakes/createFakeServices';

/** Opens the browser's file chooser. Resolves to an empty list if the user cancels. */
function chooseFiles(options: Partial<Pick<HTMLInputElement, 'accept' | 'webkitdirectory'>>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function readFileBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

async function chooseFile(options: { accept?: string }): Promise<FakeFile | null> {
  const [file] = await chooseFiles(options);
  return file ? { name: file.name, bytes: await readFileBytes(file) } : null;
}

function downloadFile({ name, bytes }: FakeFile, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Lets the fake pickers offer the computer's own files. A chosen directory is copied, so later changes go unseen. */
export function connectFileInputs({ documentPicker, imagePicker, fontDirectory }: FakeServices): void {
  documentPicker.setDialogs({ chooseFile: () => chooseFile({}), saveFile: downloadFile });
  imagePicker.setFileChooser(() => chooseFile({ accept: 'image/*' }));

  fontDirectory.setDirectoryChooser(async () => {
    const files = await chooseFiles({ webkitdirectory: true });
    const name = files[0]?.webkitRelativePath.split('/')[0];
    if (name === undefined) return null;
    const pendingFiles = files.map(async file => ({
      name: file.webkitRelativePath.slice(name.length + 1),
      bytes: await readFileBytes(file),
    }));
    return { name, files: await Promise.all(pendingFiles) };
  });
}
