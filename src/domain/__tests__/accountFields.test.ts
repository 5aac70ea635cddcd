import { emailField, newPasswordField, verificationCodeField } from '../accountFields';

describe('emailField', () => {
  it.each(['bjørn@example.no', 'a&b@example.no', "o'neill+nets@sea.example.ie", 'post@frøya.no'])(
    'accepts %s',
    (email) => {
      expect(emailField.parse(email)).toBe(email);
    },
  );

  it('removes the space that a keyboard suggestion adds', () => {
    expect(emailField.parse('dag@example.no ')).toBe('dag@example.no');
  });

  it.each(['dag', 'dag@example', 'dag@example,no', 'dag@example..no', 'a@b.no, c@d.no'])(
    'rejects %s',
    (text) => {
      const actual = emailField.safeParse(text).error?.issues[0]?.message;

      expect(actual).toBe('Enter an email address like name@example.com.');
    },
  );
});

describe('verificationCodeField', () => {
  it.each(['0123 4567', '\n01234567\r\n', '01\u00a023\u00a045\u00a067'])('reads %j', (text) => {
    expect(verificationCodeField.parse(text)).toBe('01234567');
  });

  it.each(['', '1234567', '123456789', '1234567a'])('rejects %j', (text) => {
    expect(verificationCodeField.safeParse(text).success).toBe(false);
  });
});

describe('newPasswordField', () => {
  it.each([
    ['8 characters', 'a'.repeat(8)],
    ['72 bytes', 'ø'.repeat(36)],
    ['spaces at its ends', ' secret '],
  ])('accepts a password with %s unchanged', (_description, password) => {
    expect(newPasswordField.parse(password)).toBe(password);
  });

  it.each([
    ['7 characters', 'a'.repeat(7)],
    ['4 characters in 8 UTF-16 code units', '🐟'.repeat(4)],
    ['73 bytes in 37 characters', `${'ø'.repeat(36)}a`],
  ])('rejects a password with %s', (_description, password) => {
    expect(newPasswordField.safeParse(password).success).toBe(false);
  });
});
