export interface AppleCredential {
  identityToken: string;
  authorizationCode: string | undefined;
  /** Given at the first sign-in only. */
  name: string;
}

export interface AppleButtonProps {
  dark: boolean;
  getNonce(): Promise<string>;
  onCredential(credential: AppleCredential): Promise<void>;
  onError(error: unknown): void;
}
