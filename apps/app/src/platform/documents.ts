import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './files/types';

export interface Document extends LocalFile {
  name: string;
  size?: number | undefined;
}

/** Of any type, since phones know few of those that watches write. Empty when the person chose none. */
export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<Document[]> {
  return (await getDocumentAsync({ multiple, base64: false })).assets ?? [];
}
