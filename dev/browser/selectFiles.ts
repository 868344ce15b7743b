/** Opens the browser's file dialog. Resolves no file on cancel. */
export function selectFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>> = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
