import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld(() => ({ env: { OPERATOR_NAME: 'Example Rovers' } }));
const signUp = (password) =>
  world.anyone(contract.auth.signUp, { body: { email: 'ada@example.org', password } });

test("the service's own names are no passwords, whatever digits and signs go with them", async () => {
  for (const password of ['Field-Day 2027', 'ExampleRovers1!'])
    expect((await refusal(signUp(password))).fields).toHaveProperty('password');
  expect(await signUp('example rovers win at last')).toHaveProperty('token');
});
