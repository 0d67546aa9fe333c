import { MINIMUM_AGE } from '@fieldday/core';
import type { Config } from '../../platform/config';

// A line that starts with "# " is a heading. An operator's own files replace the terms and the privacy notice.

const TERMS = `# Who can join
You must be ${MINIMUM_AGE} or older. Keep your password to yourself.

# How to behave
Post only what is yours to share. No harassment, hate, threats, sexual content, spam, impersonation or anything illegal.

Report what breaks these rules, and block anyone you don't want to hear from. Moderators read every report. They may remove content or suspend an account, and its owner is told.

# Events
Events are run by their hosts, not by this service. You take part at your own risk.

# Your content
It stays yours. You allow this service to store it and show it to the people you share it with, until you delete it.`;

const PRIVACY = `# What is stored
Your email address, a hash of your password, your profile and home city, your signed-in devices, and the events, posts, comments, messages, follows, blocks and reports that you make. Your training is stored too: activities with their routes and heart rates, plans, goals, gear and body weight.

# Who sees it
Signed-in people see your name and photo. They also see your bio, sports and posts, unless your profile is private. Nobody else sees your address or home city. Messages are not end-to-end encrypted, and moderators see those that are reported.

# Location
The map sends the area that you look at to the server, which neither stores nor logs it. Photos and videos lose their location tags when they are uploaded.

# Health data
Once you connect Apple Health or Health Connect, Fieldday stores your daily steps, distance and calories, and your workouts with their routes and heart rates. Your training is private until you post it. It is never used for advertising.

# Other services
The map's provider sees which tiles your device loads. Push notifications pass through Expo, and Apple or Google. Mail passes through this service's mail provider.

# Your choices
Under Settings, Your data, you can download everything that is stored about you, and delete your account.`;

export function legalText({ legal }: Config, page: 'terms' | 'privacy' | 'contact'): string {
  if (page !== 'contact') return legal[page] ?? { terms: TERMS, privacy: PRIVACY }[page];
  return [
    legal.operator && `This Fieldday is run by ${legal.operator}.`,
    legal.contact
      ? `For help, a complaint or an appeal, write to ${legal.contact}.`
      : "Whoever runs this server hasn't published a contact address.",
  ]
    .filter(Boolean)
    .join('\n\n');
}
