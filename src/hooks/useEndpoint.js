import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {deviceApi} from '../store/deviceApi';
import {recordsApi} from '../store/recordsApi';

const ENDPOINTS = {...recordsApi.endpoints, ...deviceApi.endpoints};

/**
 * Returns a function that calls the endpoint once, without subscribing the
 * component to it. It resolves with the result or rejects with `{code, details}`.
 */
export function useEndpoint(endpointName) {
  const dispatch = useDispatch();
  return useCallback(
    argument => {
      const options = {track: false, subscribe: false, forceRefetch: true};
      return dispatch(
        ENDPOINTS[endpointName].initiate(argument, options),
      ).unwrap();
    },
    [dispatch, endpointName],
  );
}
