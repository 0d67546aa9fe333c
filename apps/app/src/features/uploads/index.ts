export { type Attachment, Attachments, attachmentsOf, keysOf } from './attachments';
