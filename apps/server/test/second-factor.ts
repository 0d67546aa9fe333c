import { contract } from '@fieldday/core';
import { URI } from 'otpauth';
import { PASSWORD } from './world';

export const STEP_MS = 30_000;

/** Turns it on. `nextCode` moves the clock on to a code that hasn't been used. */
export async function turnOnSecondFactor(world, person, proof = { password: PASSWORD }) {
  const { key, uri } = await person.call(contract.auth.startSecondFactor, { body: proof });
  const code = (steps = 0) => URI.parse(uri).generate({ timestamp: world.now.getTime() + steps * STEP_MS });
  const { recoveryCodes } = await person.call(contract.auth.enableSecondFactor, { body: { code: code() } });
  function nextCode() {
    world.advance(STEP_MS);
    return code();
  }
  const wrongCode = () => ['000000', '000001', '000002'].find((guess) => ![code(), code(-1)].includes(guess));
  return { key, code, nextCode, wrongCode, recoveryCodes };
}
