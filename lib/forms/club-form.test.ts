import { BAG } from '@/test-support/samples';

import { clubOf, clubProblems, clubValues } from './club-form';

const NEW = clubValues(null, 'imperial');

test('kind and chip number follow the name until they are chosen', () => {
  expect(clubOf({ ...NEW, name: ' 56° ' })).toMatchObject({
    name: '56°',
    kind: 'wedge',
    chipNumber: 12,
  });
  const chosen = { name: '7i', kind: 'hybrid', chipNumber: null };
  expect(clubOf(clubValues(clubOf({ ...NEW, ...chosen }), 'metric'))).toMatchObject(chosen);
});

test('a name used twice gets a message, however it is spaced', () => {
  expect(clubProblems({ ...NEW, name: '7-I ' }, BAG).name).toMatch(/^7i is already in your bag/);
  expect(clubProblems({ ...NEW, name: '8i' }, BAG)).toEqual({});
});

test('a shorter swing must carry less, and only a wedge keeps one', () => {
  const wedge = { ...NEW, name: 'GW', fullCarryYd: 95, threeQuarter: 70, half: 70 };
  expect(Object.keys(clubProblems(wedge, []))).toEqual(['half']);
  expect(clubProblems({ ...wedge, kind: 'iron' }, [])).toEqual({});
  expect(clubOf({ ...wedge, kind: 'iron' }).partCarriesYd).toEqual({});
});
