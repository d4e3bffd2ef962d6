import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { getJobHeadline } from '../jobHeadline';

describe('getJobHeadline', () => {
  it.each([
    ['ride', 'requested', 'Finding your driver', 'Looking near Teatro Solís'],
    ['ride', 'accepted', 'Martín is on the way', 'Meet at Teatro Solís'],
    ['ride', 'arrived', 'Martín has arrived', 'Meet at Teatro Solís'],
    ['ride', 'in_progress', "You're on your way", 'To Punta Carretas Shopping'],
    ['parcel', 'requested', 'Finding a courier', 'Looking near Teatro Solís'],
    ['parcel', 'accepted', 'Martín is on the way', 'Have it ready at Teatro Solís'],
    ['parcel', 'picked_up', 'Your parcel is on its way', 'To Punta Carretas Shopping'],
    ['food', 'placed', 'Order sent', 'Waiting for Horno del Sur to accept'],
    ['food', 'requested', 'Preparing your order', 'Finding a courier'],
    ['food', 'accepted', 'Preparing your order', 'Martín is heading to the restaurant'],
    ['food', 'picked_up', 'Your order is on its way', 'To Punta Carretas Shopping'],
  ] as const)('describes a %s job that is %s', (type, status, title, subtitle) => {
    const job = buildJob({ type, status, food: type === 'food' ? buildFoodOrder() : undefined });

    expect(getJobHeadline(job)).toEqual({ title, subtitle });
  });

  it('says when the restaurant has marked the order ready', () => {
    const job = buildJob({ type: 'food', food: buildFoodOrder({ restaurantStatus: 'ready' }) });

    expect(getJobHeadline(job).title).toBe('Your order is ready');
  });
});
