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

# Buying and selling
A sale is between its buyer and its seller. List only what is yours and legal to sell, and describe it truthfully. Moderators may refund an order that went wrong.

# Subscriptions
Pro and Club are paid through the App Store or Google Play, and renew until you cancel there. The store handles refunds. Deleting your account doesn't cancel a subscription.

# Your content
It stays yours. You allow this service to store it and show it to the people you share it with, until you delete it.`;

const PRIVACY = `# What is stored
Your email address, a hash of your password, your profile and home city, your signed-in devices, and the events, posts, comments, messages, follows, blocks and reports that you make. Your training is stored too: activities with their routes and heart rates, plans, goals, gear and body weight. Of a subscription, its plan, dates and the store's reference are stored, never your payment details. That record stays without your name after you delete your account, so that the purchase can be restored.

# Logs
To trace misuse, the server logs the network address and account of sign-ins, changes to how you sign in, downloads of your data, and requests that it refuses.

# Who sees it
Signed-in people see your name and photo. They also see your bio, sports and posts, unless your profile is private. Nobody else sees your address or home city. Messages are not end-to-end encrypted, and moderators see those that are reported.

# Location
The map sends the area that you look at to the server, which neither stores nor logs it. Photos and videos lose their location tags when they are uploaded.

# Health data
Once you connect Apple Health or Health Connect, Fieldday stores your daily steps, distance and calories, and your workouts with their routes and heart rates. Your training is private until you post it, or agree to share it with a coach, who never sees your routes. It is never used for advertising.

# Wishes
A wish's position is stored to about a kilometre. Others see only a count for a wider area.

# Clubs
A club's staff see the contact details, replies, attendance and fees of its members, and of the juniors whom they answer for.

# The market
A listing's position is stored to about a kilometre. A seller sees your shipping address until the order is complete. Card details go to Stripe, and never reach this service. After you delete your account, the other side keeps your orders without your name or address.

# Other services
The map's provider sees which tiles your device loads. Push notifications pass through Expo, and Apple or Google. Mail passes through this service's mail provider.

# Usage statistics
Only if you turn them on under Settings, Privacy and display, PostHog receives the names of the screens you open and the plans you view or buy, under a random id: never your name, health data, places or links.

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
