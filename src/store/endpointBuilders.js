import {AppError} from '../domain/AppError';

/** The base query. Runs `operation(application)` and maps a failure to `{code, details}`. */
export async function runOperation(operation, {extra: application, endpoint}) {
  try {
    return {data: (await operation(application)) ?? null};
  } catch (error) {
    application.reportError(error, endpoint);
    const {code, details} =
      error instanceof AppError ? error : {code: 'unexpected', details: {}};
    return {error: {code, details}};
  }
}

/** Returns endpoint factories whose `operation` is `(application, argument) => result`. */
export function createEndpointFactories(build) {
  const bindArgument = operation => argument => application =>
    operation(application, argument);
  return {
    defineQuery: (providesTags, operation) =>
      build.query({query: bindArgument(operation), providesTags}),
    defineMutation: operation =>
      build.mutation({query: bindArgument(operation)}),
  };
}
