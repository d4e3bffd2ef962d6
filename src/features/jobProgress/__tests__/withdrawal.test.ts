import { createWithdrawalRequest } from '../withdrawal';

describe('createWithdrawalRequest', () => {
  it('sends the text of a listed reason and ignores earlier details', () => {
    expect(createWithdrawalRequest('vehicle', 'Road closed')).toEqual({
      reason: 'Problem with my vehicle',
    });
  });

  it('sends trimmed details for another reason', () => {
    expect(createWithdrawalRequest('other', ' Road closed ')).toEqual({ reason: 'Road closed' });
  });

  it('requires details for another reason', () => {
    expect(createWithdrawalRequest('other', '  ')).toBeUndefined();
  });

  it('sets noShow for a no-show', () => {
    expect(createWithdrawalRequest('noShow', '')).toEqual({ noShow: true });
  });
});
