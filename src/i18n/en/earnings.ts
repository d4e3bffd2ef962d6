export const earnings = {
  title: 'Earnings',
  period: {
    label: 'Period',
    today: 'Today',
    week: '7 days',
    month: '30 days',
    custom: 'Custom',
  },
  range: {
    title: 'Choose dates',
    from: 'First day',
    to: 'Last day',
    apply: 'Show these dates',
    reversed: "The last day can't be before the first day.",
    tooLong: 'Choose a period of one year or less.',
  },
  tripsAndAverage: '{{trips}} · {{average}} average',
  emptyTitle: 'No trips in this period',
} as const;
