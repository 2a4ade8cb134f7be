import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoFileArea } from './files';
import { expoPrinter } from './printer';
import { expoSharing } from './sharing';

jest.mock('expo-print');
jest.mock('expo-sharing');

const cache = expoFileArea(Paths.cache);

test('a PDF is printed on A4 and shared under a readable name', async () => {
  await cache.write('Print/8F1C.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: new File(Paths.cache, 'Print/8F1C.pdf').uri });
  await expoPrinter.printToPdf('<p>', 'pdf/rendefrete-2026-03.pdf');
  await expoSharing.share('pdf/rendefrete-2026-03.pdf', 'pdf');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 36 },
  });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/rendefrete-2026-03\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect([await cache.readText('pdf/rendefrete-2026-03.pdf'), await cache.list('Print')]).toEqual([
    '%PDF',
    [],
  ]);
});

test('closing a preview is no failure, but a broken printer is', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No print service'));
  await expoPrinter.preview('a.pdf');
  await expect(expoPrinter.preview('a.pdf')).rejects.toThrow('No print service');
});

test('a picked file tells its size before it is copied', async () => {
  await cache.write('picked.json', '{}');
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: new File(Paths.cache, 'picked.json') })
    .mockResolvedValueOnce({ result: null });
  const picked = await expoSharing.pickFile();
  await picked.copyTo('work/backup.json');
  expect([picked.size, await cache.readText('work/backup.json'), await expoSharing.pickFile()]).toEqual([
    2,
    '{}',
    undefined,
  ]);
});
