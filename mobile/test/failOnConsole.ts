import { format } from 'node:util';

/** @gluestack-ui/toast 1.0.9 renders React Native's own SafeAreaView. */
const IGNORED_WARNING = /^SafeAreaView has been deprecated/;

const messages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn`.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...args: unknown[]) => {
    const message = format(...args);
    if (!IGNORED_WARNING.test(message)) messages.push(`console.${method}: ${message}`);
  };
}

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected ${messages.splice(0).join('\n\n')}`);
});
