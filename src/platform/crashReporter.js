import Bugsnag from '@bugsnag/react-native';

import {redactCrashEvent} from './crashEventRedaction';

function reportError(error, context) {
  if (!Bugsnag.isStarted()) {
    return;
  }
  try {
    Bugsnag.notify(error, event => {
      event.context = context;
    });
  } catch {
    // Callers are already handling a failure and must not receive another.
  }
}

export function createCrashReporter() {
  try {
    Bugsnag.start({onError: redactCrashEvent, logger: null});
  } catch {
    // A build without BUGSNAG_API_KEY does not start the native client. The
    // library reports that state only by throwing here.
  }
  return {reportError};
}
