import { type Club, type ClubSummary, contract } from '@fieldday/core';
import { refreshed, remember } from '@/data/reads';
import { refreshEvents } from '@/features/events';

const { clubs, clubSessions, feed, chat } = contract;

export const runsIt = ({ myRole }: ClubSummary): boolean => myRole === 'owner' || myRole === 'staff';

export const manages = (club: Club): boolean => runsIt(club) && !club.readOnly;

export function refreshClubs(): Promise<unknown> {
  refreshEvents();
  return refreshed(
    clubs.get,
    clubs.mine,
    clubs.search,
    clubs.members,
    clubSessions.attendance,
    feed.home,
    contract.clubPosts.list,
    chat.threads,
  );
}

/** After a write that answered with the club. */
export function clubChanged(club: Club): Club {
  remember(clubs.get, { params: { id: club.id } }, club);
  void refreshClubs();
  return club;
}
