import { ApiError } from '../../../src/domain/errors/ApiError.js';

/** The backend handles the next call of functionName, but the app gets an error. */
export function loseNextResponse(backend, functionName) {
  const { callFunction } = backend;
  backend.callFunction = async (calledName, request) => {
    const response = await callFunction(calledName, request);
    if (calledName !== functionName) {
      return response;
    }
    backend.callFunction = callFunction;
    throw new ApiError('offline', `The response of ${functionName} was lost`);
  };
}
