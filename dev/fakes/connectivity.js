import {createEmitter} from './emitter';

export function createFakeConnectivity(state = {}) {
  const emitter = createEmitter();
  return {
    state,
    subscribe(listener) {
      listener(!state.isAirplaneMode);
      return emitter.subscribe(listener);
    },
    setAirplaneMode(isAirplaneMode) {
      state.isAirplaneMode = isAirplaneMode;
      emitter.emit(!isAirplaneMode);
    },
  };
}
