import { getSchemaProperty } from '../../test/openApi';
import { LIMITS } from './limits';

it.each([
  ['roomName', 'GeneratePlanRequest', 'roomName', 'minLength', 'maxLength'],
  ['choreText', 'GeneratePlanRequest', 'text', 'minLength', 'maxLength'],
  ['planTitle', 'GeneratedPlan', 'title', 'minLength', 'maxLength'],
  ['stepCount', 'GeneratedPlan', 'steps', 'minItems', 'maxItems'],
  ['stepText', 'GeneratedStep', 'text', 'minLength', 'maxLength'],
  ['stepMinutes', 'GeneratedStep', 'estMinutes', 'minimum', 'maximum'],
] as const)('has the %s limits of %s.%s', (limitName, schemaName, propertyName, minKey, maxKey) => {
  const property = getSchemaProperty(schemaName, propertyName);

  expect(LIMITS[limitName]).toEqual({ min: property[minKey], max: property[maxKey] });
});
