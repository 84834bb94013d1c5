import { getFirstName, getInitials } from '../../src/utils/names';

it.each([
  ['Grace Wanjiru', 'Grace'],
  ['N’Guessan Kouamé', 'N’Guessan'],
  ['Hillside School #2', 'Hillside School #2'],
  ['St. Mary’s', 'St. Mary’s'],
  ['École Les Palmiers', 'École Les Palmiers'],
  ['Dr Kofi Mensah', 'Dr Kofi Mensah'],
  ['J Kamau', 'J Kamau'],
])('addresses %j as %j', (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});

it('takes no initial from a number or symbol', () => {
  expect(getInitials('Hillside School #2')).toBe('HS');
});
