import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileInNewFolder } from './files';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface PickedFile {
  size: number;
  copyTo(path: string): Promise<void>;
}

/** How files leave and enter the app. Paths are in the cache area. */
export interface Sharing {
  share(path: string, type: keyof typeof FILE_TYPES): Promise<void>;
  pickFile(): Promise<PickedFile | undefined>;
}

export const expoSharing: Sharing = {
  share: (path, type) => shareAsync(new File(Paths.cache, path).uri, FILE_TYPES[type]),
  async pickFile() {
    // No filter by type: messengers often save a JSON file as plain bytes.
    const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!result) return undefined;
    return {
      size: result.size,
      copyTo: (path) => result.copy(fileInNewFolder(Paths.cache, path), { overwrite: true }),
    };
  },
};
