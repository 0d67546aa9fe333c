import { Platform, Share } from 'react-native';

/** Most desktop browsers have no share sheet. */
export const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

/** Closing the sheet is a rejection in a browser, and no failure. */
export const share = (content: { title?: string; message: string }): Promise<unknown> =>
  Share.share(content).catch(() => undefined);
