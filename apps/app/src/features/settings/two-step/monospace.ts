import { Platform } from 'react-native';

/** Equal widths keep a code's groups in columns, for copying by hand. */
export const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };
