export function createFakeCrashReporter() {
  const reports = [];
  return {
    reports,
    reportError: (error, context) => reports.push({error, context}),
  };
}
