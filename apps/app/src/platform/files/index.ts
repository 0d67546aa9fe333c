import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the person: the share sheet on a phone, a download in a browser. */
export async function saveFile(name: string, content: Blob): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(await new Response(content).arrayBuffer()));
  await shareAsync(file.uri, { mimeType: content.type });
}

/** Sends a file on this device to an upload address. */
export async function putFile(url: string, uri: string): Promise<Response> {
  return fetch(url, {
    method: 'PUT',
    headers: { 'content-type': 'application/octet-stream' },
    body: await new File(uri).bytes(),
  });
}
