export { NotificationBanners } from './banners';
export { InboxButton, InboxScreen } from './inbox-screen';
export { useUnreadCount } from './queries';
