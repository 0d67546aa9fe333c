import type { ReactNode } from 'react';
import type { AppleButtonProps } from './types';

/** Sign in with Apple is offered on iOS only. */
export const AppleButton: (props: AppleButtonProps) => ReactNode = () => null;
