import type { TargetType } from '@fieldday/core';

export const TARGET_NAMES: Record<TargetType, string> = {
  post: 'post',
  comment: 'comment',
  message: 'message',
  event: 'event',
  club: 'club',
  listing: 'listing',
  order: 'order',
  review: 'review',
  user: 'profile',
};
