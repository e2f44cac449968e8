import {createEmitter} from './emitter';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * A clock that is `state.offsetMs` ahead of the system's. No two readings are
 * equal, so records that a script creates keep their order, as a maker's do.
 */
export function createFakeClock(state = {}) {
  const {emit, subscribe} = createEmitter();
  let lastTime = -Infinity;

  function now() {
    lastTime = Math.max(lastTime + 1, Date.now() + (state.offsetMs ?? 0));
    return new Date(lastTime);
  }

  function setTime(date) {
    state.offsetMs = date.getTime() - Date.now();
    lastTime = -Infinity;
    emit();
  }

  return {
    now,
    subscribe,
    setTime,
    advanceDays: dayCount =>
      setTime(new Date(now().getTime() + dayCount * DAY_MS)),
  };
}
