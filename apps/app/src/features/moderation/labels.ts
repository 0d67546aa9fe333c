import type { TargetType } from '@fieldday/core';

export const TARGET_NAMES: Record<TargetType, string> = {
  post: 'post',
  comment: 'comment',
  message: 'message',
  event: 'event',
  user: 'profile',
};
