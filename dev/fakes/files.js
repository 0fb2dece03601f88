/* eslint-env browser */

import { getPrintedHtml } from './printer.js';

async function downloadText({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Files for the browser preview: sharing downloads, and picking uploads. */
export function createBrowserFiles() {
  return {
    shareText: downloadText,
    shareMessage: text =>
      downloadText({ fileName: 'message.txt', mimeType: 'text/plain', text }),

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

    pickTextFile() {
      return new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = async () => {
          const [file] = input.files;
          resolve({ fileName: file.name, text: await file.text() });
        };
        input.oncancel = () => resolve(null);
        input.click();
      });
    },
  };
}

/**
 * In-memory files. sharedFiles records each share; setPickedText sets the
 * result of pickTextFile, which until then is that of a cancelled picker.
 */
export function createFakeFiles() {
  const sharedFiles = [];
  let pickedFile = null;

  async function recordShare(file) {
    sharedFiles.push(file);
  }

  return {
    sharedFiles,
    shareText: recordShare,
    shareFile: recordShare,
    shareMessage: text => recordShare({ text }),
    pickTextFile: async () => pickedFile,
    setPickedText(text, fileName = 'picked.txt') {
      pickedFile = { fileName, text };
    },
  };
}
