const TIMESTAMP = expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/);

function createRecord(id, overrides) {
  return {
    type: 'material',
    id,
    updatedAt: '2027-01-11T10:00:00.000Z',
    writeId: 'm',
    deleted: false,
    fields: {name: 'Crème 🕯️'},
    ...overrides,
  };
}

async function pullAll(transport, startCursor = null) {
  const records = [];
  let page = {cursor: startCursor, hasMore: true};
  while (page.hasMore) {
    page = await transport.pull(page.cursor);
    expect(page.records.length).toBeLessThanOrEqual(500);
    records.push(...page.records);
  }
  return {records, cursor: page.cursor, serverTime: page.serverTime};
}

/**
 * What any SyncTransport must do. `createHarness()` returns `{transport, setAccountId,
 * setMode}` for an empty container; `setMode` takes unreachable, serverError or unauthorized.
 */
export function describeSyncTransportContract(createHarness) {
  let harness;
  let transport;

  beforeEach(async () => {
    harness = await createHarness();
    transport = harness.transport;
    await transport.getAccountId();
  });

  test('pull returns a pushed record unchanged, with the time it was stored', async () => {
    await transport.push([createRecord('a')]);
    const {records, serverTime} = await pullAll(transport);
    expect(records).toEqual([{...createRecord('a'), storedAt: TIMESTAMP}]);
    expect(serverTime >= records[0].storedAt).toBe(true);
  });

  test('pull returns what was stored after the cursor, whatever its updatedAt', async () => {
    await transport.push([createRecord('a')]);
    const {cursor} = await pullAll(transport);
    await transport.push([
      createRecord('b', {updatedAt: '2001-01-01T00:00:00.000Z'}),
    ]);
    expect((await pullAll(transport, cursor)).records).toMatchObject([
      {id: 'b'},
    ]);
  });

  test('pages cover every record once', async () => {
    const ids = Array.from({length: 600}, (_, index) => `id-${index}`);
    for (let index = 0; index < ids.length; index += 200) {
      await transport.push(
        ids.slice(index, index + 200).map(id => createRecord(id)),
      );
    }
    expect(
      (await pullAll(transport)).records.map(record => record.id).sort(),
    ).toEqual([...ids].sort());
  });

  test.each([
    [
      'a later updatedAt',
      {updatedAt: '2027-01-11T10:00:00.001Z', writeId: 'a'},
      'a',
    ],
    [
      'an earlier updatedAt',
      {updatedAt: '2027-01-11T09:00:00.000Z', writeId: 'z'},
      'm',
    ],
    ['an equal updatedAt and a greater writeId', {writeId: 'z'}, 'z'],
    ['an equal updatedAt and a smaller writeId', {writeId: 'a'}, 'm'],
    ['the same version', {}, 'm'],
  ])(
    'a second push with %s leaves only the last writer',
    async (_, version, expectedWriteId) => {
      await transport.push([createRecord('a')]);
      await transport.push([createRecord('a', version)]);
      expect((await pullAll(transport)).records).toMatchObject([
        {writeId: expectedWriteId},
      ]);
    },
  );

  test('a tombstone without contents is kept', async () => {
    await transport.push([createRecord('a', {deleted: true, fields: null})]);
    expect((await pullAll(transport)).records).toMatchObject([
      {deleted: true, fields: null},
    ]);
  });

  test('an asset can be read', async () => {
    await transport.putAsset('photos/a.jpg', 'AAEC');
    expect(await transport.getAsset('photos/a.jpg')).toBe('AAEC');
  });

  test('an asset is listed with the time it was stored', async () => {
    await transport.putAsset('photos/a.jpg', 'AAEC');
    expect(await transport.listAssets()).toEqual([
      {id: 'photos/a.jpg', storedAt: TIMESTAMP},
    ]);
  });

  test('deleting an asset is idempotent, and a missing asset is null', async () => {
    await transport.putAsset('photos/a.jpg', 'AAEC');
    await transport.deleteAsset('photos/a.jpg');
    await transport.deleteAsset('photos/a.jpg');
    expect(await transport.getAsset('photos/a.jpg')).toBeNull();
  });

  test('getAccountId is null without an account', async () => {
    harness.setAccountId(null);
    expect(await transport.getAccountId()).toBeNull();
  });

  test('getAccountId answers while the cloud is unreachable', async () => {
    harness.setMode('unreachable');
    expect(await transport.getAccountId()).toEqual(expect.any(String));
  });

  test('after an account change, calls reject until getAccountId has reported it', async () => {
    await transport.push([createRecord('a')]);
    harness.setAccountId('other-account');
    await expect(transport.pull(null)).rejects.toMatchObject({
      code: 'noAccount',
    });
    await transport.getAccountId();
    expect((await pullAll(transport)).records).toEqual([]);
  });

  test.each([
    ['unreachable', 'cloudUnavailable'],
    ['serverError', 'cloudUnavailable'],
    ['unauthorized', 'unauthorized'],
  ])('in mode %s, push rejects with %s', async (mode, code) => {
    harness.setMode(mode);
    await expect(transport.push([createRecord('a')])).rejects.toMatchObject({
      code,
    });
  });
}
