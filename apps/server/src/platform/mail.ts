import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { v7 as uuid } from 'uuid';
import type { Config } from './config';
import { diskStorage } from './storage';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  kind: 'smtp' | 'folder';
  send(mail: Mail): Promise<void>;
}

export const mailFolder = (config: Config): string => join(config.dataDir, 'mail');

export function createMailer(config: Config): Mailer | undefined {
  if (config.smtp) {
    const transport = createTransport(config.smtp.url, { from: config.smtp.from });
    return {
      kind: 'smtp',
      async send({ to, subject, text }) {
        await transport.sendMail({ to: { name: '', address: to }, subject, text });
      },
    };
  }
  if (config.mode === 'serve') return undefined;
  const folder = diskStorage(mailFolder(config));
  return {
    kind: 'folder',
    send: ({ to, subject, text }) =>
      folder.put(`${uuid()}.txt`, Buffer.from(`To: ${to}\nSubject: ${subject}\n\n${text}\n`)),
  };
}
