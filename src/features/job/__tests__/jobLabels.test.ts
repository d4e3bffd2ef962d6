import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import type { Job } from '../../../redux/api';
import { getEndingText, getJobTitle, getStatusLabel } from '../jobLabels';

type Case = [expectedText: string, overrides: Partial<Job>];

describe('getJobTitle', () => {
  it.each<Case>([
    ['Punta Carretas Shopping', {}],
    ['To Ana Silva', { parcel: { itemType: 'package', size: 'M', recipientName: 'Ana Silva' } }],
    ['Horno del Sur', { food: buildFoodOrder() }],
    ['#K7Q2 · Lucía Pérez', { food: buildFoodOrder(), viewerRole: 'restaurant' }],
    ['Address removed', { dropText: '', viewerRole: 'driver' }],
  ])('returns "%s"', (expectedText, overrides) => {
    expect(getJobTitle(buildJob(overrides))).toBe(expectedText);
  });
});

describe('getStatusLabel', () => {
  it.each<Case>([
    ['Completed', { type: 'ride', status: 'completed' }],
    ['Delivered', { type: 'parcel', status: 'completed' }],
    ['Requested', { type: 'parcel', status: 'requested' }],
    ['Preparing', { type: 'food', status: 'requested' }],
    ['No courier', { type: 'food', status: 'no_driver' }],
  ])('returns "%s" for %o', (expectedText, overrides) => {
    expect(getStatusLabel(buildJob(overrides))).toBe(expectedText);
  });
});

describe('getEndingText', () => {
  it.each<Case>([
    ['You cancelled it.', { cancelCause: 'customer' }],
    ['You cancelled it.', { cancelCause: 'driver', viewerRole: 'partner' }],
    ['The customer cancelled it.', { cancelCause: 'customer', viewerRole: 'driver' }],
    ["The courier couldn't complete it.", { cancelCause: 'driver', type: 'parcel' }],
    [
      "The driver couldn't complete it. “Flat tyre”",
      { cancelCause: 'driver', cancelReason: 'Flat tyre' },
    ],
    ['Nobody nearby was available to take it.', { status: 'no_driver' }],
  ])('returns "%s" for %o', (expectedText, overrides) => {
    expect(getEndingText(buildJob(overrides))).toBe(expectedText);
  });
});
