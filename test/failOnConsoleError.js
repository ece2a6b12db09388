// Fails every test that calls console.error. A test that expects a call asserts on the mock, and
// then calls console.error.mockClear().

import { format } from "node:util";

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  const messages = console.error.mock.calls.map((callArguments) => format(...callArguments));

  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join("\n\n")}`);
  }
});
