// Bugsnag's JavaScript client runs unmodified. Its native client, the only part
// that uses the network, is replaced.
const mockNativeClient = {
  configure: jest.fn(),
  dispatch: jest.fn(),
  getPayloadInfo: jest.fn(),
};

jest.mock('@bugsnag/react-native/src/native', () => ({
  NativeClient: mockNativeClient,
}));

const RECORD_TEXT = 'Lavender';
const BUNDLE_FRAME =
  '    at saveBatch (address at /var/Application/INSTALL-ID/Pourbook.app/main.jsbundle:1:4242)';
let handleUncaughtError;
let rejectionTracker;

function createReporter() {
  jest.resetModules();
  require('react-native').NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return require('../../src/platform/crashReporter').createCrashReporter();
}

function createHermesError(message, options) {
  const error = new TypeError(message, options);
  error.stack = `TypeError: ${message}\n${BUNDLE_FRAME}`;
  return error;
}

function getDispatchedEvent() {
  expect(mockNativeClient.dispatch).toHaveBeenCalledTimes(1);
  return mockNativeClient.dispatch.mock.calls[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  global.RN$Bridgeless = true;
  global.ErrorUtils = {
    getGlobalHandler: () => undefined,
    setGlobalHandler: handler => {
      handleUncaughtError = handler;
    },
  };
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: tracker => {
      rejectionTracker = tracker;
    },
  };
  mockNativeClient.configure.mockReturnValue({
    apiKey: '0'.repeat(32),
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
  });
  mockNativeClient.getPayloadInfo.mockReturnValue({
    app: {version: '1.0.0'},
    device: {id: 'device-id', model: 'Pixel 9'},
    breadcrumbs: [{message: 'Bugsnag loaded'}],
    threads: [],
  });
});

test('sends nothing when the native client was not started', () => {
  mockNativeClient.configure.mockImplementation(() => {
    throw new Error('Failed to initialise the native Bugsnag Android client');
  });

  createReporter().reportError(new Error('failure'), 'sync');

  expect(mockNativeClient.dispatch).not.toHaveBeenCalled();
});

test('sends the context, the error class and the location in the bundle', () => {
  createReporter().reportError(createHermesError('failure'), 'sync');

  expect(getDispatchedEvent()).toMatchObject({
    context: 'sync',
    errors: [
      {
        errorClass: 'TypeError',
        errorMessage: '',
        stacktrace: [
          {
            method: 'saveBatch',
            file: 'main.jsbundle',
            lineNumber: 1,
            columnNumber: 4242,
          },
        ],
      },
    ],
  });
});

test('sends no device id, user or breadcrumb', () => {
  createReporter().reportError(createHermesError('failure'), 'sync');

  const {device, user, breadcrumbs} = getDispatchedEvent();
  expect({device, user, breadcrumbs}).toEqual({
    device: {model: 'Pixel 9'},
    user: {},
    breadcrumbs: [],
  });
});

describe.each([
  ['a reported error', value => createReporter().reportError(value, 'sync')],
  [
    'an uncaught error',
    value => {
      createReporter();
      handleUncaughtError(value, true);
    },
  ],
  [
    'an unhandled rejection',
    value => {
      createReporter();
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      rejectionTracker.onUnhandled(1, value);
    },
  ],
])('%s sends no record contents', (_description, raiseError) => {
  test.each([
    ['its message', () => createHermesError(`Duplicate name ${RECORD_TEXT}`)],
    [
      'a message line shaped like a frame',
      () => createHermesError(`Invalid notes:\nat ${RECORD_TEXT} farm 9:30`),
    ],
    [
      'a stack without frames',
      () =>
        Object.assign(new Error(RECORD_TEXT), {
          stack: `Error: ${RECORD_TEXT}\n${RECORD_TEXT}`,
        }),
    ],
    [
      'a property',
      () => Object.assign(createHermesError('invalid'), {value: RECORD_TEXT}),
    ],
    [
      'an Error cause',
      () => createHermesError('outer', {cause: createHermesError(RECORD_TEXT)}),
    ],
    [
      'an object cause',
      () => createHermesError('outer', {cause: {notes: RECORD_TEXT}}),
    ],
    ['a thrown string', () => RECORD_TEXT],
    ['a thrown object', () => ({notes: RECORD_TEXT})],
    ['the name of a thrown object', () => ({name: RECORD_TEXT, message: ''})],
  ])('from %s', (_source, createValue) => {
    raiseError(createValue());

    expect(JSON.stringify(getDispatchedEvent())).not.toContain(RECORD_TEXT);
  });
});

test('does not throw when the native client fails', () => {
  mockNativeClient.dispatch.mockImplementation(() => {
    throw new Error('native failure');
  });
  const crashReporter = createReporter();

  expect(() =>
    crashReporter.reportError(new Error('failure'), 'sync'),
  ).not.toThrow();
});
