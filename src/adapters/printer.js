import { printToFileAsync } from 'expo-print';

import { PAGE } from '../domain/report/pageLayout.js';

export function createPrinter() {
  const { width, height, margin } = PAGE;

  return {
    /** Resolves the URI of a PDF file in the cache directory. */
    async printToPdf(html) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        // iOS only; Android takes the margins from the @page rule.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise apply the system font size to the document.
        textZoom: 100,
      });
      return uri;
    },
  };
}
