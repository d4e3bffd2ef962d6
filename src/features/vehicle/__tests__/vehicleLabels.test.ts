import { getDocumentWarning } from '../vehicleLabels';

describe('getDocumentWarning', () => {
  it.each([
    ['expired', -1, 'Document expired'],
    ['expiring', 0, 'Expires today'],
    ['expiring', 1, 'Expires in 1 day'],
    ['expiring', 9, 'Expires in 9 days'],
    ['valid', 31, undefined],
    ['none', undefined, undefined],
  ] as const)(
    'labels status %s with %s days left as %s',
    (docStatus, docExpiresInDays, expectedLabel) => {
      expect(getDocumentWarning({ docStatus, docExpiresInDays })?.label).toBe(expectedLabel);
    },
  );
});
