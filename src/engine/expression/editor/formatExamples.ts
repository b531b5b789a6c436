export interface FormatExample {
  readonly format: string;
  /** In the user's words. */
  readonly label: string;
}

export const DATE_PATTERN_EXAMPLES: readonly FormatExample[] = [
  { format: 'HH:mm', label: '24-hour time' },
  { format: 'h:mm A', label: '12-hour time' },
  { format: 'dddd D MMMM', label: 'Day and date' },
  { format: 'ddd D MMM', label: 'Short day and date' },
  { format: 'dddd', label: 'Day name' },
  { format: 'ddd', label: 'Short day name' },
  { format: 'MMMM', label: 'Month name' },
  { format: 'MMMM YYYY', label: 'Month and year' },
  { format: 'Do', label: 'Day as 1st, 2nd, 3rd' },
  { format: 'L', label: 'Date in numbers' },
  { format: 'YYYY-MM-DD', label: 'Year, month, day' },
  { format: '[Week] w', label: 'Week number, with your own text' },
  { format: 'W', label: 'ISO week number' },
  { format: 'DDD', label: 'Day of the year' },
  { format: 'z', label: 'Time zone' },
];

export const NUMBER_FORMAT_EXAMPLES: readonly FormatExample[] = [
  { format: '0', label: 'Whole number' },
  { format: '00', label: 'At least two digits' },
  { format: '0.0', label: 'One decimal' },
  { format: '0.00', label: 'Two decimals' },
  { format: 'words', label: 'In words' },
];

export const DURATION_FORMAT_EXAMPLES: readonly FormatExample[] = [
  { format: 'days', label: 'Number of days' },
  { format: 'hours', label: 'Number of hours' },
  { format: 'minutes', label: 'Number of minutes' },
];

export const COUNTDOWN_FORMAT_EXAMPLES: readonly FormatExample[] = [
  ...DURATION_FORMAT_EXAMPLES,
  { format: 'full', label: 'Days, hours and minutes' },
];
