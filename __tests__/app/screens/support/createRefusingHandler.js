import { ApiError } from '../../../../src/domain/ApiError.js';

export function createRefusingHandler(reason, details) {
  return () => {
    throw new ApiError(
      reason,
      `The request was refused with ${reason}.`,
      details,
    );
  };
}
