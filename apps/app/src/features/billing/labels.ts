import type { Plan, Subscription } from '@fieldday/core';
import type { Offer } from '@/platform/purchases';
import type { IconName } from '@/ui/icon';

export const STORE_NAMES = { app_store: 'the App Store', play: 'Google Play' } as const;

interface Pitch {
  audience: string;
  features: [icon: IconName, title: string, text: string][];
}

export const PITCHES: Record<Plan, Pitch> = {
  pro: {
    audience: 'For coaches and trainers',
    features: [
      ['chart-timeline-variant', 'Coach dashboard', 'See who is on track and who needs you'],
      ['account-multiple-plus', 'Unlimited clients', 'Invite them by code, link or QR'],
      ['dumbbell', 'Programmes', 'Build weeks of training, diets and habits'],
      ['storefront', 'Your own shop', 'Sell products, session packs and programmes'],
      ['flag-outline', 'Promoted events', 'Your sessions stand out on the map'],
      ['map-marker', 'A pin on the map', 'Be found by athletes near you'],
    ],
  },
  club: {
    audience: 'For clubs and teams',
    features: [
      ['stadium', 'Club profile', 'A home that new members can find'],
      ['account-group', 'Roster', 'Members and staff in one list'],
      ['calendar', 'Club calendar', 'Training and matches, with replies'],
      ['calendar-check', 'Attendance', 'Know who came, session by session'],
      ['cash', 'Fees', 'Ask for dues, and see who has paid'],
      ['bullhorn-outline', 'Club posts', 'News for your members'],
    ],
  },
};

export const periodOf = ({ period: { count, unit } }: Offer): string =>
  count === 1 ? `a ${unit}` : `every ${count} ${unit}s`;

export function standingOf({ store, renews, inGrace, isTest }: Subscription, date: string): string {
  if (store === 'operator') return `Given by this server's operator, until ${date}.`;
  if (store === 'sandbox') return `A sandbox plan, until ${date}.`;
  const name = STORE_NAMES[store];
  if (inGrace) return `Your last payment failed. Update your details in ${name} by ${date} to keep the plan.`;
  const standing = renews
    ? `Renews through ${name} on ${date}.`
    : `Cancelled in ${name}. Runs until ${date}.`;
  return isTest ? `${standing} This is a test purchase.` : standing;
}
