/** @jest-environment ./test/faults/support/environment.js */
import fc from 'fast-check';
import {
  createStepsArbitrary,
  RUN_OPTIONS,
  RUN_TIMEOUT_MS,
  runSequence,
} from './support/runSequence';

const options = fc.record({
  platform: fc.constantFrom('ios', 'ios', 'ios', 'android'),
  isPro: fc.boolean(),
});

test(
  'keeps every invariant through any sequence of actions and faults',
  () =>
    fc.assert(
      fc.asyncProperty(options, createStepsArbitrary(), async (...parameters) => {
        await runSequence(...parameters);
      }),
      RUN_OPTIONS,
    ),
  RUN_TIMEOUT_MS,
);
