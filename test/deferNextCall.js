/** Makes the next call of `mockMethod` wait, and returns the function that resolves it. */
export function deferNextCall(mockMethod) {
  let resolveCall;
  mockMethod.mockReturnValueOnce(
    new Promise(resolve => {
      resolveCall = resolve;
    }),
  );
  return resolveCall;
}
