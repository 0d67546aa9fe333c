import { contract } from '@fieldday/core';
import { read } from '../../platform/http/endpoint';

/** A phone opens an address in an app only if the address's host names that app. */
export const appLinks = [
  read(contract.system.iosLinks, async ({ config }) => {
    const { ios } = config.linkedApps;
    const details = ios ? [{ appIDs: [ios], components: [{ '/': '/app/*' }] }] : [];
    return { content: JSON.stringify({ applinks: { details } }) };
  }),
  read(contract.system.androidLinks, async ({ config }) => {
    const { android } = config.linkedApps;
    const statement = android && {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.packageName,
        sha256_cert_fingerprints: android.fingerprints,
      },
    };
    return { content: JSON.stringify(statement ? [statement] : []) };
  }),
];
