import type { SendFile } from './types';

export async function saveFromAddress(href: string, download = ''): Promise<void> {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export async function saveFile(name: string, content: Blob): Promise<void> {
  const url = URL.createObjectURL(content);
  await saveFromAddress(url, name);
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}

/** `fetch` cannot report how much of a body it has sent. */
export const sendFile: SendFile = async ({ method, url, headers = {} }, local, onProgress) => {
  const file = local.file ?? (await (await fetch(local.uri)).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = reject;
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(file);
  });
};
