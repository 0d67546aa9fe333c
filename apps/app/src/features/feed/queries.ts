import { contract, type Post } from '@fieldday/core';
import { refresh, updateItem } from '@/data/reads';

const { home, byAuthor, get, comments } = contract.feed;
const ofClub = contract.clubPosts.list;

/** Shows a change to a post wherever it is. */
export const showPost = (changes: Partial<Post> & { id: string }): void =>
  updateItem([home, byAuthor, get, ofClub], changes);

export const refreshPosts = (): void => refresh(home, byAuthor, get, comments, ofClub);
