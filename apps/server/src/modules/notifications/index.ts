import type { Module } from '../../platform/module';
import { deliverNotifications } from './deliver';
import { markShown } from './inbox';
import { mailUnseen } from './mail';
import { personalData } from './personal-data';
import { checkReceipts, pushUnseen } from './push';
import { endpoints } from './routes';

export { markSubjectRead } from './inbox';
export { type Notice, notify, notifyOfFollow, requote, retract } from './notify';

export const notificationsModule: Module = {
  endpoints,
  jobs: [deliverNotifications, pushUnseen, checkReceipts, mailUnseen],
  personalData,
  async onSocketMessage(ctx, viewerId, message) {
    if (message.type === 'shown') await markShown(ctx, viewerId, message.id);
  },
};
