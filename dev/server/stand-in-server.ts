import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { text } from 'node:stream/consumers';

import { chromium, type Browser } from '@playwright/test';

import { chromiumOptions } from './chromium';
import { FakeGoogle } from './google/fake-google';

let browser: Promise<Browser> | undefined;

async function printPdf(html: string): Promise<Buffer> {
  browser ??= chromium.launch({ ...chromiumOptions(), handleSIGTERM: false });
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** Serves the app on loopback, with the printer and a stand-in for Google at the same address. */
export async function serveWithStandIns(serveApp: RequestListener): Promise<Server> {
  const port = Number(process.env.PORT ?? 8081);
  const google = new FakeGoogle();
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/google/')) {
      if (request.headers.cookie?.includes('offline=true')) request.socket.destroy();
      else void google.serve(request, response);
    } else if (request.url === '/print') {
      text(request)
        .then(printPdf)
        .then((pdf) => response.end(pdf))
        .catch((error: Error) => response.writeHead(500).end(error.message));
    } else {
      serveApp(request, response);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  console.log(`Rendefrete is at http://localhost:${port}`);
  return server;
}
