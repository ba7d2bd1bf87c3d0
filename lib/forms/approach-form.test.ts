import { CONTEXT } from '@/test-support/samples';

import { APPROACH_FORM, withDistance } from './approach-form';

function after(...edits) {
  const { frontYd, pinYd } = edits.reduce(
    (values, [name, entry]) => ({ ...values, ...withDistance(values, name, entry, 'imperial') }),
    APPROACH_FORM.blank(CONTEXT),
  );
  return [frontYd, pinYd];
}

test('either distance follows the other, and keeps its gap through typing a key at a time', () => {
  expect(after(['pinYd', 1], ['pinYd', 15], ['pinYd', 150])).toEqual([130, 150]);
  expect(after(['frontYd', 395], ['frontYd', 160])).toEqual([160, 180]);
});

test('a distance that has been set stays', () => {
  expect(after(['frontYd', 100], ['pinYd', 90])).toEqual([100, 90]);
  expect(after(['pinYd', 90], ['frontYd', 100])).toEqual([100, 90]);
});
