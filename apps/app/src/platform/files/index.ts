import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { SendFile } from './types';

/** Hands a file to the person: the share sheet on a phone, a download in a browser. */
export async function saveFile(name: string, content: Blob): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(await new Response(content).arrayBuffer()));
  await shareAsync(file.uri, { mimeType: content.type });
}

/** For a file of any size: the browser downloads it, also after the app is closed. */
export const saveFromAddress = (url: string): Promise<void> => Linking.openURL(url);

export const sendFile: SendFile = ({ method, url, headers }, { uri }, onProgress) =>
  new File(uri).upload(url, {
    httpMethod: method,
    headers,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
