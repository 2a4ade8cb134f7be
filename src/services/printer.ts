import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { A4 } from '@/config/paper';

import { fileInNewFolder } from './files';

/** Paths are in the cache area. */
export interface Printer {
  printToPdf(html: string, path: string): Promise<void>;
  preview(path: string): Promise<void>;
}

export const expoPrinter: Printer = {
  async printToPdf(html, path) {
    const { width, height, margin } = A4;
    // iOS takes its margins from here, and Android from the page's own CSS.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    await new File(uri).move(fileInNewFolder(Paths.cache, path), { overwrite: true });
  },
  async preview(path) {
    try {
      await printAsync({ uri: new File(Paths.cache, path).uri });
    } catch (error) {
      // iOS reports a preview that was closed without printing as a failure.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
