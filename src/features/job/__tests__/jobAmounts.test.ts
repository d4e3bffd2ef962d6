import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { getAmountLines, getViewerAmount } from '../jobAmounts';

const deliveredOrder = buildJob({
  type: 'food',
  status: 'completed',
  active: false,
  food: buildFoodOrder(),
  fareEstimate: 3800,
  fareFinal: 3800,
  total: 71800,
});
const cancelledRide = buildJob({
  status: 'cancelled',
  active: false,
  cancellationFee: 1220,
  total: 1220,
});

describe('getViewerAmount', () => {
  it.each([
    ['customer', 71800],
    ['restaurant', 68000],
    ['partner', 3800],
    ['fleet', 3800],
  ] as const)('gives the %s of a delivered order %d', (viewerRole, expectedAmount) => {
    expect(getViewerAmount({ ...deliveredOrder, viewerRole })).toBe(expectedAmount);
  });

  it("does not count a cancellation fee as the driver's earnings", () => {
    expect(getViewerAmount({ ...cancelledRide, viewerRole: 'driver' })).toBe(0);
  });
});

describe('getAmountLines', () => {
  it('splits an order into its subtotal and delivery fee', () => {
    expect(getAmountLines(deliveredOrder)).toEqual([
      { label: 'Subtotal', amount: 68000 },
      { label: 'Delivery fee', amount: 3800 },
    ]);
  });

  it('lists a recomputed fare as an adjustment to the estimate', () => {
    const job = buildJob({ status: 'completed', active: false, fareFinal: 9000 });

    expect(getAmountLines(job)).toEqual([
      { label: 'Fare', amount: 12200 },
      { label: 'Distance adjustment', amount: -3200 },
    ]);
  });

  it('lists only the fee of a cancelled job', () => {
    expect(getAmountLines(cancelledRide)).toEqual([{ label: 'Cancellation fee', amount: 1220 }]);
  });
});
