// Fails every test that calls console.error. A test that expects a call asserts on the mock, and
// then calls console.error.mockClear().

import { format } from "node:util";

// victory-native's dependency its-fine wraps console.error on import, which can be during a test.
let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((callArguments) => format(...callArguments));

  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join("\n\n")}`);
  }
});
