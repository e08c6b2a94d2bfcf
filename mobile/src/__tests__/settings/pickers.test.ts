import { groupCountries } from '@/utils/groupCountries';
import { groupPublishers } from '@/utils/groupPublishers';

const found = (query: string) => groupCountries(query, 'ZZ').flatMap(({ keys }) => keys);

describe('the country selector', () => {
  test.each([
    ['  TURKIYE ', 'TR'],
    ['turkey', 'TR'],
    ['côte d’ivoire', 'CI'],
    ['sao tome', 'ST'],
    ['Espana', 'ES'],
    ['u.s.a.', 'US'],
    ['zealand', 'NZ'],
    ['korea south', 'KR'],
    ['guinea bissau', 'GW'],
  ])('finds "%s"', (query, code) => expect(found(query)).toEqual([code]));

  test('matches the start of a word, not its middle', () => {
    expect(found('oman')).toEqual(['OM']);
  });

  test('lists the current country, then those with national news, then the rest', () => {
    const groups = groupCountries('united', 'US', ['GB', 'US', 'CA']);
    expect(groups).toEqual([
      { title: 'Your country', keys: ['US'] },
      { title: 'National and world news', keys: ['GB'] },
      { title: 'World news only', keys: expect.arrayContaining(['AE']) },
    ]);
  });

  test('claims nothing about coverage before the server has answered', () => {
    expect(groupCountries('', 'US').map(({ title }) => title)).toEqual([
      'Your country',
      'All countries',
    ]);
  });
});

describe('the publisher picker', () => {
  const publishers = [
    { name: 'Zenith Post', country: 'IE' },
    { name: 'Éire Herald', country: 'IE' },
    { name: 'Éire Herald', country: 'IE' },
    { name: 'Maple Post', country: 'CA' },
    { name: 'Coral News', country: 'AU' },
  ];

  test("puts the reader's country first and each name once", () => {
    expect(groupPublishers('', publishers, 'IE')).toEqual([
      { title: 'Ireland', keys: ['Éire Herald', 'Zenith Post'] },
      { title: 'Australia', keys: ['Coral News'] },
      { title: 'Canada', keys: ['Maple Post'] },
    ]);
  });

  test('searches names and countries together', () => {
    expect(groupPublishers('canada POST', publishers, 'IE')).toEqual([
      { title: 'Canada', keys: ['Maple Post'] },
    ]);
  });
});
