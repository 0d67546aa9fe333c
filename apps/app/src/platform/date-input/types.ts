export interface DateInputProps {
  mode: 'date' | 'time';
  /** What a calendar or a clock on the wall shows: `2027-05-04` or `18:30`. It has no zone. */
  value: string;
  onChange(value: string): void;
  label: string;
  invalid?: boolean;
}
