import { contract } from '@fieldday/core';
import { refreshed } from '@/data/reads';

const { list, proposals } = contract.wishes;

export const refreshWishes = (): Promise<unknown> => refreshed(list, proposals);
