/* eslint-env browser */

import { getPrintedHtml } from './printer.js';

/** Files for the browser preview: sharing downloads, and picking uploads. */
export function createBrowserFiles() {
  return {
    async shareText({ fileName, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
    },

    /** The fake printer outputs HTML; the print dialog saves it as a PDF. */
    async shareFile({ uri }) {
      const frame = document.createElement('iframe');
      frame.hidden = true;
      frame.srcdoc = getPrintedHtml(uri);
      frame.onload = () => {
        frame.contentWindow.onafterprint = () => frame.remove();
        frame.contentWindow.print();
      };
      document.body.append(frame);
    },

    pickText() {
      return new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () => resolve(input.files[0].text());
        input.oncancel = () => resolve(null);
        input.click();
      });
    },
  };
}

/**
 * In-memory files. sharedFiles records each share; setPickedText sets the
 * result of pickText, where null is a cancelled picker.
 */
export function createFakeFiles() {
  const sharedFiles = [];
  let pickedText = null;

  async function recordShare(file) {
    sharedFiles.push(file);
  }

  return {
    sharedFiles,
    shareText: recordShare,
    shareFile: recordShare,
    pickText: async () => pickedText,
    setPickedText(text) {
      pickedText = text;
    },
  };
}
