export interface HealthStore {
  name: string;
  /** `asked` does not mean granted: iOS hides what a person allowed. */
  requestAccess(): Promise<'asked' | 'refused' | 'unavailable'>;
}
