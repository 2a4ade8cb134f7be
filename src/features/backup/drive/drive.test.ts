import { randomBytes } from 'node:crypto';

import { driveError } from '../../../../dev/server/google/exchange';
import { aPhone, startGoogle } from '../../../../test/fakes/phone';
import { anExpense, aTrip, aVehicle } from '../../../../test/fakes/records';
import { contentsOf } from '../../../../test/fakes/store';
import { backUp, backUpIfDue } from '../back-up';
import { connect, disconnect } from '../connection';
import { eraseDriveBackup } from '../erase';
import { restoreFromDrive } from '../restore';

let google, phone, calls;

async function connectedPhone(options?) {
  const connected = await aPhone(google.url, options);
  await connect(connected);
  return connected;
}

const addTrips = (count, { store } = phone) =>
  store.commit(() => ({
    put: { vehicles: [aVehicle()], trips: Array.from({ length: count }, () => aTrip()) },
  }));

function addPhotos(count) {
  const expenses = Array.from({ length: count }, (_, index) =>
    anExpense(undefined, 'toll', 45, { photoPath: `${index}.jpg` }),
  );
  const photos = Object.fromEntries(
    expenses.map(({ photoPath }) => [photoPath, randomBytes(150_000).toString('base64')]),
  );
  return phone.store.commit(() => ({ put: { expenses }, photos }));
}

/** Records every call, and spoils those that `faultFor` picks. */
function watch(faultFor = (_call, _index) => undefined) {
  calls = [];
  google.interfere = (call) => faultFor(call, calls.push(call) - 1) || undefined;
}

const isUpload = ({ path }) => path.startsWith('/upload/');
const tripsOnDrive = () => google.drive().files.map(({ content }) => JSON.parse(content).trips.length);
const outcome = () => phone.backupState.get().problem ?? phone.settings.get().lastBackupStatus;

async function restoredElsewhere() {
  const other = await connectedPhone();
  await restoreFromDrive(other);
  return other;
}

beforeEach(async () => {
  google = await startGoogle();
  phone = await connectedPhone();
  await addTrips(3);
  watch();
});
afterEach(() => google.stop());

describe('signing in', () => {
  test('keeps the tokens out of the settings and the backup', async () => {
    await backUp(phone);
    const elsewhere = [...phone.services.keyValue.items.values(), google.drive().files[0].content].join();
    expect([...phone.services.secrets.items.values()].map((token) => elsewhere.includes(token))).toEqual([
      false,
      false,
    ]);
  });

  test('is refused for a foreign state or without the Drive scope, and backing out is no error', async () => {
    const { account, services } = await aPhone(google.url);
    const allow = services.openAuthSession;
    services.openAuthSession = async (url) => (await allow(url)).replace('state=', 'state=x');
    await expect(account.signIn()).rejects.toMatchObject({ problem: 'signIn' });
    services.openAuthSession = async () => 'app.rendefrete.mobile:/oauth2redirect?error=access_denied';
    expect(await account.signIn()).toBe(false);
    google.signIn.grantedScope = 'email';
    await expect(connectedPhone()).rejects.toMatchObject({ problem: 'signIn' });
  });

  test('is undone without telling Google', async () => {
    await disconnect(phone);
    expect([phone.services.secrets.items.size, calls]).toEqual([0, []]);
  });

  test.each([
    ['an expired token', 'ok', () => google.signIn.accessTokens.clear()],
    [
      'a 401 that stays',
      'signIn',
      () => watch(({ path }) => path !== '/token' && driveError(401, 'authError')),
    ],
    [
      'a revoked grant',
      'signIn',
      () => ['accessTokens', 'refreshTokens'].forEach((tokens) => google.signIn[tokens].clear()),
    ],
  ])('%s gets one refresh and ends in %s', async (_name, expected, spoil) => {
    spoil();
    await backUp(phone);
    expect([outcome(), calls.filter(({ path }) => path === '/token').length]).toEqual([expected, 1]);
  });
});

test.each([
  [1, 'multipart'],
  [30, 'resumable'],
])('%i photos go up as %s, into one file, and come back byte for byte', async (photos, uploadType) => {
  await backUp(phone);
  await addPhotos(photos);
  watch();
  await backUp(phone);
  expect([calls.find(isUpload).query.get('uploadType'), tripsOnDrive()]).toEqual([uploadType, [3]]);
  expect(await contentsOf((await restoredElsewhere()).store)).toEqual(await contentsOf(phone.store));
  expect(phone.services.cache.contents.size).toBe(0);
});

test('a new phone with a daily schedule leaves a 300-trip backup intact', async () => {
  await addTrips(297);
  await backUp(phone);
  const newPhone = await connectedPhone();
  await newPhone.settings.update({ backupSchedule: 'daily' });
  await backUpIfDue(newPhone);
  await backUp(newPhone);
  expect(tripsOnDrive()).toEqual([300]);
  expect(newPhone.backupState.get().paused).toMatchObject({
    reason: 'unseen',
    remote: { counts: { trips: 300 } },
  });
});

test("a second phone's upload pauses the first, and agreeing to replace one file is no leave to replace a later one", async () => {
  await backUp(phone);
  const second = await restoredElsewhere();
  for (const count of [1, 1]) {
    await addTrips(count, second);
    await backUp(second);
    await backUp(phone, phone.backupState.get().paused?.remote);
  }
  expect([tripsOnDrive(), phone.backupState.get().paused.remote.counts.trips]).toEqual([[5], 5]);
});

test("an upload whose reply was lost still counts as this phone's", async () => {
  watch((call) => isUpload(call) && (calls.filter(isUpload).length === 1 ? 'loseReply' : 'drop'));
  await backUp(phone);
  expect([outcome(), tripsOnDrive()]).toEqual(['offline', [3]]);
  watch();
  await addTrips(1);
  await backUp(phone);
  expect([outcome(), tripsOnDrive()]).toEqual(['ok', [4]]);
});

test.each([
  ['driveFull', driveError(403, 'storageQuotaExceeded')],
  ['signIn', driveError(403, 'insufficientPermissions')],
  ['tryLater', driveError(403, 'userRateLimitExceeded')],
  ['tryLater', driveError(404, 'notFound')],
  ['tryLater', driveError(429, 'rateLimitExceeded')],
  ['tryLater', { status: 502, body: '<html>Bad gateway' }],
  ['tryLater', { body: { md5Checksum: 'of other bytes' } }],
  ['offline', 'drop'],
])('an upload fails as %s on %j', async (problem, fault) => {
  watch((call) => isUpload(call) && fault);
  await backUp(phone);
  expect([outcome(), phone.settings.get().lastBackupStatus]).toEqual([problem, 'failed']);
});

test('a Wi-Fi login page is not taken for an empty Drive', async () => {
  watch(() => ({ body: '<html>Welcome to the truck stop' }));
  await expect(eraseDriveBackup(phone)).rejects.toMatchObject({ problem: 'offline' });
});

test('a small upload that outlasts the timeout goes on in parts', async () => {
  phone = await connectedPhone({ timeoutMs: 2000, documents: phone.services.documents });
  watch(({ query }) => query.get('uploadType') === 'multipart' && 'stall');
  await backUp(phone);
  expect([outcome(), tripsOnDrive()]).toEqual(['ok', [3]]);
});

test('an upload in parts rides out drops, a 503, plain 308s and an expired session', async () => {
  await addPhotos(30);
  watch(({ method, headers }) => {
    const puts = calls.filter((call) => call.method === 'PUT').length;
    if (puts % 2) delete headers['x-guploader-no-308'];
    if (puts === 12) google.drive().sessions.clear();
    return method === 'PUT' && { 2: 'drop', 5: 'loseReply', 8: driveError(503, 'backendError') }[puts];
  });
  await backUp(phone);
  expect(outcome()).toBe('ok');
  expect(await contentsOf((await restoredElsewhere()).store)).toEqual(await contentsOf(phone.store));
});

test.each([1, 27])(
  'a backup of %i photos cut at any request leaves Drive whole, and the next one goes through',
  async (photos) => {
    await addPhotos(photos);
    await backUp(phone);
    for (let cutAt = calls.length + 1, trips = 4; cutAt >= 0; cutAt--, trips++) {
      await addTrips(1);
      watch((_call, index) => index >= cutAt && (index === cutAt ? 'loseReply' : 'drop'));
      await backUp(phone);
      expect([[trips - 1], [trips]]).toContainEqual(tripsOnDrive());
      watch();
      await backUpIfDue(phone);
      expect([outcome(), tripsOnDrive()]).toEqual(['ok', [trips]]);
    }
  },
);

test('a restore cut at any request, or given wrong bytes, leaves the phone as it was', async () => {
  await addPhotos(8);
  await backUp(phone);
  await addTrips(1);
  const before = await contentsOf(phone.store);
  const cuts = [0, 1, 2, 3, 4, 5].map((cutAt) => (_call, index) => index >= cutAt && 'drop');
  for (const faultFor of [
    ...cuts,
    (_call, index) => index === 3 && { status: 206, body: Buffer.alloc(512 * 1024, 'A') },
  ]) {
    watch(faultFor);
    await expect(restoreFromDrive(phone)).rejects.toThrow(/offline|tryLater/);
    expect(await contentsOf(phone.store)).toEqual(before);
  }
});

test('among duplicate files the newest is restored, and deleting removes them all', async () => {
  await backUp(phone);
  const drive = google.drive();
  const [{ content, name }] = drive.files.splice(0);
  for (const copy of [Buffer.from('older'), Buffer.from('old'), content]) drive.put(copy, { name });
  expect((await restoreFromDrive(phone)).counts.trips).toBe(3);
  await eraseDriveBackup(phone);
  expect(drive.files).toEqual([]);
});
