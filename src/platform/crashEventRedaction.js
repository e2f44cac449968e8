const ERROR_CLASS_PATTERN = /^\w*(Error|Exception)$/;
const BUNDLE_NAME_PATTERN = /\b(index(\.android)?\.bundle|main\.jsbundle)\b/;

/**
 * Bugsnag parses `error.stack`, which starts with the message, so a line of the
 * message can become a frame. Only frames in the bundle are kept, without the
 * bundle's directory, which identifies the installation on iOS.
 */
function getBundleFrames(stacktrace) {
  return stacktrace.flatMap(frame => {
    const bundleName = frame.file?.match(BUNDLE_NAME_PATTERN)?.[0];
    return bundleName ? [{...frame, file: bundleName}] : [];
  });
}

/** Reduces a Bugsnag event to error classes, code locations and versions. */
export function redactCrashEvent(event) {
  // `errors` holds the error and each of its causes.
  for (const error of event.errors) {
    if (!ERROR_CLASS_PATTERN.test(error.errorClass)) {
      error.errorClass = 'Error';
    }
    error.errorMessage = '';
    error.stacktrace = getBundleFrames(error.stacktrace);
  }
  // Bugsnag copies a thrown value or cause that is not an Error into metadata.
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
  event.breadcrumbs = [];
  event.setUser();
  delete event.device.id;
}
