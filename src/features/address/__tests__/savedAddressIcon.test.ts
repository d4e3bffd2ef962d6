import { getSavedAddressIcon } from '../savedAddressIcon';

describe('getSavedAddressIcon', () => {
  it.each([
    [' HOME ', 'home'],
    ['Casa de mamá', 'home'],
    ['Trabajo', 'briefcase'],
    ['Workshop', 'star'],
  ])('gives "%s" the icon %s', (label, expectedIcon) => {
    expect(getSavedAddressIcon(label)).toBe(expectedIcon);
  });
});
