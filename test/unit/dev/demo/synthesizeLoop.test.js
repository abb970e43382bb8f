import { synthesizeLoop } from '../../../../dev/demo/synthesizeLoop';

test.each([0, 1, 2, 3])('peaks at an audible level below clipping for seed %i', seed => {
  const peak = synthesizeLoop(seed).reduce(
    (maximum, value) => Math.max(maximum, Math.abs(value)),
    0,
  );

  expect(peak).toBeGreaterThan(0.3);
  expect(peak).toBeLessThan(1);
});
