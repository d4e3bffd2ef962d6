import { createPhoneInput, toE164, updatePhoneText, validatePhoneInput } from '../phoneInput';

describe('toE164', () => {
  it.each([
    ['UY', '094 123 456', '+59894123456'],
    ['UY', ' 94-123-456 ', '+59894123456'],
    ['UY', '0033 6 12 34 56 78', '+33612345678'],
    ['FR', '06 12 34 56 78', '+33612345678'],
    ['FR', '06\u202f12\u202f34\u202f56\u202f78', '+33612345678'],
    ['FR', '+1 (202) 555-0100', '+12025550100'],
  ] as const)('reads %s %j as %s', (country, text, expectedPhone) => {
    expect(toE164({ country, text })).toBe(expectedPhone);
  });

  it.each(['', '094', 'call me', '094 123 456 789 000'])('rejects %j', (text) => {
    expect(toE164({ country: 'UY', text })).toBeNull();
  });
});

it("starts an empty field at the host's region", () => {
  expect(createPhoneInput()).toEqual({ country: 'UY', text: '' });
});

it('moves the country of a complete international number to the selector', () => {
  expect(updatePhoneText(createPhoneInput(), '+33612345678')).toEqual({
    country: 'FR',
    text: '06 12 34 56 78',
  });
});

it('keeps an incomplete international number as typed', () => {
  expect(updatePhoneText(createPhoneInput(), '+336')).toEqual({ country: 'UY', text: '+336' });
});

it.each(['+59894123456', '+5491123456789', '+5511961234567', '+4915123456789', '+525512345678'])(
  'keeps %s intact when typed digit by digit',
  (phone) => {
    const input = [...phone].reduce(
      (current, character) => updatePhoneText(current, current.text + character),
      createPhoneInput(),
    );

    expect(toE164(input)).toBe(phone);
  },
);

it('names the selected country in the error for an invalid number', () => {
  expect(validatePhoneInput({ country: 'UY', text: '123' })).toBe(
    "That isn't a valid number for Uruguay.",
  );
});
