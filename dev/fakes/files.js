/* eslint-env browser */

function downloadFile(uri, fileName) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Files for the browser preview: sharing downloads, and picking uploads. */
export function createBrowserFiles() {
  return {
    async shareText({ fileName, mimeType, text }) {
      const blob = new Blob([text], { type: mimeType });
      downloadFile(URL.createObjectURL(blob), fileName);
    },

    async shareFile({ uri, fileName }) {
      downloadFile(uri, fileName);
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
