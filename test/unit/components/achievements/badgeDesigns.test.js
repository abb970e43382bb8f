import { BADGE_DESIGNS } from '../../../../src/components/achievements/badgeDesigns';
import { ACHIEVEMENTS } from '../../../../src/domain/achievements/achievementTable';

test('has one design for each achievement', () => {
  expect(Object.keys(BADGE_DESIGNS)).toEqual(ACHIEVEMENTS.map(({ key }) => key));
});
