import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {useEndpoint} from './useEndpoint';

/** Calls an endpoint outside a form. A failure shows `failureMessage` and resolves undefined. */
export function useAction(endpointName, failureMessage) {
  const callEndpoint = useEndpoint(endpointName);
  const showSnackbar = useSnackbar();
  return argument =>
    callEndpoint(argument).catch(() => showSnackbar(failureMessage));
}
