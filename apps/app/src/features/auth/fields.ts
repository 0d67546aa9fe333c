export const EMAIL = {
  label: 'Email',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export const CURRENT_PASSWORD = { ...SECRET, autoComplete: 'current-password' } as const;
export const NEW_PASSWORD = {
  ...SECRET,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} as const;
