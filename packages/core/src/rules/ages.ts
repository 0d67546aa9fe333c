/** Accounts start at this age, so anyone younger needs a guardian. */
export const ACCOUNT_AGE = 16;
export const ADULT_AGE = 18;

/** False when the date of birth is empty. */
export const isUnder = (age: number, born: string, today: string): boolean =>
  born > `${Number(today.slice(0, 4)) - age}${today.slice(4)}`;
