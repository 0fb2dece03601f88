/**
 * Delays the response to the next call of functionName. The backend handles
 * the call at once; the app receives the response on releaseResponse().
 */
export function delayNextResponse(backend, functionName) {
  const { callFunction } = backend;
  let releaseResponse;
  const released = new Promise(resolve => {
    releaseResponse = resolve;
  });
  const requested = new Promise(resolve => {
    backend.callFunction = async (calledName, request) => {
      if (calledName !== functionName) {
        return callFunction(calledName, request);
      }
      backend.callFunction = callFunction;
      try {
        return await callFunction(calledName, request);
      } finally {
        resolve();
        await released;
      }
    };
  });
  return { requested, releaseResponse };
}
