import { contract } from '@fieldday/core';
import { refreshed } from '@/data/reads';

const { list, games, proposals } = contract.wishes;

export const refreshWishes = (): Promise<unknown> => refreshed(list, games, proposals);
