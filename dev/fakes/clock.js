import {createEmitter} from './emitter';

/** A clock that runs at normal speed, `state.offsetMs` ahead of the system's. */
export function createFakeClock(state = {}) {
  const {emit, subscribe} = createEmitter();
  const now = () => new Date(Date.now() + (state.offsetMs ?? 0));

  function setTime(date) {
    state.offsetMs = date.getTime() - Date.now();
    emit();
  }

  return {
    now,
    subscribe,
    setTime,
    advanceDays: dayCount =>
      setTime(new Date(now().getTime() + dayCount * 24 * 60 * 60 * 1000)),
  };
}
