export { LegalLinks, LegalScreen } from './legal';
export { ModerationScreen } from './moderation-screen';
export { ReportHost, reportItem } from './report';
