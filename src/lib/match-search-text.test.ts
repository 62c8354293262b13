import { matchesSearchText } from './match-search-text';

const FIELDS = ['Zoë Müller', 'zoe.m', null];

it.each(['', 'ZOE', ' muller  zo ', '@zoe.m'])('matches %j', (searchText) => {
  expect(matchesSearchText(searchText, FIELDS)).toBe(true);
});

it.each(['zoe smith', '.*', 'null'])('does not match %j', (searchText) => {
  expect(matchesSearchText(searchText, FIELDS)).toBe(false);
});
