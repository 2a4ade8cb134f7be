import type { Printer } from '@/services/printer';
import type { Sharing } from '@/services/sharing';

import type { BrowserFileArea } from './files';

/** The dev server prints a real PDF with Chromium. */
export function browserPrinter(cache: BrowserFileArea): Printer {
  return {
    async printToPdf(html, path) {
      const response = await fetch('/print', { method: 'POST', body: html });
      if (!response.ok) throw new Error(await response.text());
      await cache.writeBlob(path, await response.blob());
    },
    async preview(path) {
      window.open(URL.createObjectURL(new Blob([await cache.readBlob(path)], { type: 'application/pdf' })));
    },
  };
}

/** Sharing downloads the file. */
export function browserSharing(cache: BrowserFileArea): Sharing {
  return {
    async share(path) {
      const href = URL.createObjectURL(await cache.readBlob(path));
      Object.assign(document.createElement('a'), { href, download: path.replace(/.*\//, '') }).click();
    },
    async pickFile() {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      return file && { size: file.size, copyTo: async (path) => void (await cache.writeBlob(path, file)) };
    },
  };
}
