import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices.js';

const PRINTING = { uri: null, hasFailed: false };
const FAILED = { uri: null, hasFailed: true };

/** Prints html to a PDF file. uri is null while printing and after a failure. */
export function usePdfFile(html) {
  const { crashReporter, printer } = useServices();
  const [printState, setPrintState] = useState(PRINTING);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;

    async function printFile() {
      try {
        return { uri: await printer.printToPdf(html), hasFailed: false };
      } catch (error) {
        crashReporter.reportError(error);
        return FAILED;
      }
    }

    setPrintState(PRINTING);
    printFile().then(nextState => isCurrent && setPrintState(nextState));
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, printer, html, attemptCount]);

  return {
    ...printState,
    retryPrinting: () => setAttemptCount(attemptCount + 1),
  };
}
