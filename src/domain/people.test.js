import { buildPhoneUrl, getInitials } from './people';

test.each([
  ['Dr Amara Okafor', 'AO'],
  ['Mary Ann de la Rue', 'MR'],
  ['Cher', 'C'],
])('the initials of %j are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['020 7946 0123', 'tel:02079460123'],
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
])('dials %j as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
