/**
 * Delays the response to the next call of functionName. The backend handles
 * the call at once; the app receives the response on releaseResponse().
 * pendingRequest resolves when the backend has handled the call.
 */
export function delayNextResponse(backend, functionName) {
  const { callFunction } = backend;
  let releaseResponse;
  const pendingRelease = new Promise(resolve => {
    releaseResponse = resolve;
  });
  const pendingRequest = new Promise(resolve => {
    backend.callFunction = async (calledName, request) => {
      if (calledName !== functionName) {
        return callFunction(calledName, request);
      }
      backend.callFunction = callFunction;
      try {
        return await callFunction(calledName, request);
      } finally {
        resolve();
        await pendingRelease;
      }
    };
  });
  return { pendingRequest, releaseResponse };
}
