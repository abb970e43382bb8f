import { sortGroups } from '../../../../src/domain/duplicates/sortGroups';

test('orders more groups than one run holds by id', async () => {
  const ids = Array.from({ length: 5000 }, (_value, index) => String((index * 7919) % 5000));

  const groups = await sortGroups(ids.map(id => ({ id })));

  expect(groups.map(group => group.id)).toEqual([...ids].sort());
});
