import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one resets the Date cache.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = env.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});

/** Sets the device's IANA time zone until the end of the test. */
export function setTimeZone(name: string) {
  env.TZ = name;
}
