import { ApiError, conflict } from '@fieldday/core';

export const invalidReceipt = (): ApiError =>
  new ApiError(400, 'invalid_receipt', "The store doesn't confirm this as a Fieldday subscription.");

export const storeOff = (name: string): ApiError =>
  conflict('store_off', `This server doesn't take purchases from ${name}.`);

export const storeUnreachable = (): ApiError =>
  new ApiError(
    503,
    'store_unreachable',
    "The store didn't answer. Your purchase is safe: use Restore purchases in a moment.",
  );
