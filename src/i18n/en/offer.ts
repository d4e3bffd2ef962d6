export const offer = {
  title: 'New request',
  paymentAndCustomer: 'Cash · Customer',
  pickupDistance: '{{distance}} away · {{duration}}',
  tripDistance: '{{distance}} trip · {{duration}}',
  pay: 'You pay',
  collect: 'You collect',
  earn: 'You earn',
  accept: 'Accept',
  decline: 'Decline',
  expired: 'That request is no longer available.',
} as const;
