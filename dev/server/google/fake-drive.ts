import { createHash, randomUUID } from 'node:crypto';

import { driveError, type Answer, type Call } from './exchange';

const CHUNK_UNIT = 256 * 1024;

interface Metadata {
  id?: string;
  name?: string;
  parents?: string[];
  appProperties?: Record<string, string>;
}

interface StoredFile extends Metadata {
  id: string;
  content: Buffer;
  size: string;
  md5Checksum: string;
  modifiedTime: string;
}

interface Session {
  total: number;
  held: number;
  parts: Buffer[];
  finish: (content: Buffer) => Answer;
  result?: Answer;
}

/** Only the asked fields, so that a client which forgets to name one goes without it. */
function visible({ content, ...file }: StoredFile, query: URLSearchParams): object {
  const asked = (query.get('fields') ?? 'id,name').split(/\W/);
  return Object.fromEntries(Object.entries(file).filter(([name]) => asked.includes(name)));
}

/** One account's app data folder, behind the Drive v3 calls that the app makes. */
export class FakeDrive {
  /** Oldest first. */
  files: StoredFile[] = [];
  sessions = new Map<string, Session>();

  put(content: Buffer, metadata: Metadata): StoredFile {
    const { id = randomUUID() } = metadata;
    const md5Checksum = createHash('md5').update(content).digest('hex');
    const file = {
      ...this.fileWith(id),
      ...metadata,
      id,
      content,
      md5Checksum,
      size: String(content.length),
      modifiedTime: new Date().toISOString(),
    };
    this.files = [...this.files.filter((other) => other.id !== id), file];
    return file;
  }

  answer(call: Call): Answer {
    const { method, path, query } = call;
    const id = /\/files\/(.+)$/.exec(path)?.[1];
    if (query.has('upload_id')) return this.takeChunk(call);
    if (id === 'generateIds') return { body: { ids: [randomUUID()] } };
    const file = this.fileWith(id);
    if (id && !file) return driveError(404, 'notFound');
    if (path.startsWith('/upload/')) return this.upload(call, id);
    if (!file) return this.list(query);
    if (method === 'DELETE') {
      this.files = this.files.filter((other) => other !== file);
      return { status: 204 };
    }
    return query.get('alt') === 'media'
      ? this.download(file, call.headers.range)
      : { body: visible(file, query) };
  }

  private fileWith(id: string | undefined): StoredFile | undefined {
    return this.files.find((file) => file.id === id);
  }

  /** Drive's pages may be short, so the first is empty and the others hold one file. */
  private list(query: URLSearchParams): Answer {
    if (query.get('spaces') !== 'appDataFolder') return driveError(403, 'insufficientScopes');
    const name = /name = '(.*?)'/.exec(query.get('q') ?? '')?.[1];
    const found = this.files.filter((file) => !name || file.name === name);
    if (query.get('orderBy') === 'modifiedTime desc') found.reverse();
    const page = Number(query.get('pageToken'));
    const hasMore = page < found.length && query.get('fields')?.includes('nextPageToken') !== false;
    const files = found.slice(Math.max(0, page - 1), page).map((file) => visible(file, query));
    return { body: { files, nextPageToken: hasMore ? String(page + 1) : undefined } };
  }

  private download({ content }: StoredFile, range: string | undefined): Answer {
    if (!range) return { body: content };
    const [from = 0, to = 0] = range.slice('bytes='.length).split('-').map(Number);
    if (from >= content.length)
      return { status: 416, headers: { 'Content-Range': `bytes */${content.length}` } };
    const body = content.subarray(from, to + 1);
    return {
      status: 206,
      headers: { 'Content-Range': `bytes ${from}-${from + body.length - 1}/${content.length}` },
      body,
    };
  }

  private upload({ method, path, query, headers, body }: Call, id: string | undefined): Answer {
    const isResumable = query.get('uploadType') === 'resumable';
    const [json, content] = isResumable ? [body] : splitMultipart(body, headers['content-type']);
    if (!json || method !== (id ? 'PATCH' : 'POST')) return driveError(400, 'badRequest');
    const metadata = JSON.parse(json.toString()) as Metadata;
    if (id && (metadata.parents || metadata.id)) return driveError(403, 'fieldNotWritable');
    if (!id && metadata.parents?.[0] !== 'appDataFolder') return driveError(403, 'insufficientScopes');
    if (this.fileWith(metadata.id)) return driveError(409, 'fileIdInUse');

    const finish = (whole: Buffer) => ({ body: visible(this.put(whole, { id, ...metadata }), query) });
    if (!isResumable) return content ? finish(content) : driveError(400, 'badRequest');
    const session = randomUUID();
    this.sessions.set(session, {
      total: Number(headers['x-upload-content-length']),
      held: 0,
      parts: [],
      finish,
    });
    return { headers: { Location: `http://${headers.host}/google${path}?upload_id=${session}` } };
  }

  private takeChunk({ query, headers, body }: Call): Answer {
    const session = this.sessions.get(query.get('upload_id') ?? '');
    if (!session) return driveError(404, 'notFound');
    const from = /^bytes (\d+)-/.exec(headers['content-range'] ?? '')?.[1];
    if (from && !session.result) {
      const isLast = Number(from) + body.length === session.total;
      if (Number(from) > session.held || (!isLast && body.length % CHUNK_UNIT !== 0))
        return driveError(400, 'badRequest');
      const fresh = body.subarray(session.held - Number(from));
      session.parts.push(fresh);
      session.held += fresh.length;
      if (isLast) session.result = session.finish(Buffer.concat(session.parts.splice(0)));
    }
    const progress: Answer['headers'] = session.held > 0 ? { Range: `bytes=0-${session.held - 1}` } : {};
    if (session.result) return session.result;
    return headers['x-guploader-no-308']
      ? { headers: { ...progress, 'X-Http-Status-Code-Override': '308' } }
      : { status: 308, headers: progress };
  }
}

function splitMultipart(body: Buffer, contentType = ''): Buffer[] {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(contentType)?.[1];
  const parts = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`).slice(1, -1);
  return parts.map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
}
