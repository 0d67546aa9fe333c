import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold';
import basemap from '@fieldday/gazetteer/data/basemap.zip';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import type { BundledFiles } from '../bundled/style';

/** Writing is synchronous, so it pauses this often to let taps through. */
const FILES_AT_ONCE = 25;

let unpacking: Promise<BundledFiles> | undefined;

/** MapLibre reads tiles and fonts only from addresses, so the app's assets become files in its cache. */
export function loadBundledFiles(): Promise<BundledFiles> {
  unpacking ??= unpack().finally(() => {
    unpacking = undefined;
  });
  return unpacking;
}

async function unpack(): Promise<BundledFiles> {
  const archive = Asset.fromModule(basemap);
  const folder = new Directory(Paths.cache, `basemap-${archive.hash}`);
  const receipt = new File(folder, 'complete');

  if (!receipt.exists) {
    folder.create({ idempotent: true });
    const tiles = unzipSync(await new File(await localUri(archive)).bytes());
    for (const [index, [name, tile]] of Object.entries(tiles).entries()) {
      new File(folder, name).write(tile);
      if (index % FILES_AT_ONCE === 0) await new Promise((resume) => setTimeout(resume));
    }
    receipt.create();
  }
  return {
    folder: folder.uri.replace(/\/?$/, '/'),
    font: await localUri(Asset.fromModule(Saira_600SemiBold)),
  };
}

async function localUri(asset: Asset): Promise<string> {
  await asset.downloadAsync();
  return asset.localUri ?? asset.uri;
}
