import { getAvailableStep, SetupStep } from './setup-steps';

test.each([
  [SetupStep.confirm, 'A4:11:62:0B:3C:9D', SetupStep.confirm],
  [SetupStep.confirm, 'A4-11', SetupStep.scan],
  [SetupStep.confirm, '', SetupStep.scan],
  [SetupStep.layout, '', SetupStep.layout],
])('step %i with the MAC %j opens step %i', (step, mac, expectedStep) => {
  expect(getAvailableStep(step, { mac, serial: '' })).toBe(expectedStep);
});
