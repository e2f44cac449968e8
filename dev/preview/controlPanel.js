import {useEffect, useReducer} from 'react';
import {createRoot} from 'react-dom/client';
import {LOCALES} from '../fakes/locale';
import {DEFAULT_ACCOUNT_ID} from '../fakes/syncTransport';

const REFRESH_INTERVAL_MS = 500;

/** `state[name]` is set to one of `values`, the first of which is its default. */
function StateSelect({label, state, name, values, onChange}) {
  return (
    <label>
      {label}
      <select
        value={Math.max(0, values.indexOf(state[name]))}
        onChange={event => {
          state[name] = values[event.target.value];
          onChange(state[name]);
        }}>
        {values.map((value, index) => (
          <option key={index} value={index}>
            {String(value ?? 'none')}
          </option>
        ))}
      </select>
    </label>
  );
}

function Section({title, children}) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

function Controls({device, onRefresh}) {
  const {
    billing,
    clock,
    connectivity,
    database,
    imagePicker,
    locale,
    notifications,
    syncTransport,
  } = device.services;

  function applyChange() {
    device.saveState();
    device.bringToForeground();
    onRefresh();
  }

  const renderButton = (label, action) => (
    <button
      key={label}
      onClick={() => Promise.resolve(action()).then(applyChange)}>
      {label}
    </button>
  );
  const renderSelect = (label, state, name, values, onChange = applyChange) => (
    <StateSelect {...{label, state, name, values, onChange}} />
  );

  return (
    <>
      <Section title="Device">
        {renderButton('Load sample data', () => device.loadSampleData())}
        {renderButton('Load long names', () =>
          device.loadSampleData({isExtreme: true}),
        )}
        {renderButton('Restart', device.restartApp)}
        {renderButton('Reinstall', device.reinstallApp)}
        {renderButton('Reset', device.resetDevice)}
        {renderSelect(
          'Locale',
          locale.state,
          'languageTag',
          Object.keys(LOCALES),
          device.restartApp,
        )}
        {renderSelect('Database', database.state, 'mode', [
          'normal',
          'failWrites',
          'failReads',
          'stallReads',
        ])}
        {renderSelect('Camera', imagePicker.state, 'cameraStatus', [
          'available',
          'denied',
          'unavailable',
        ])}
      </Section>
      <Section title="Store">
        {renderButton('Switch to Pro', () => device.setPaidTier(true))}
        {renderButton('Expire to free', () => device.setPaidTier(false))}
        {renderSelect('Purchases', billing.state, 'mode', [
          'succeed',
          'cancel',
          'pending',
          'fail',
          'offline',
          'stall',
        ])}
      </Section>
      <Section title="Cloud">
        {renderSelect(
          'Airplane mode',
          connectivity.state,
          'isAirplaneMode',
          [false, true],
          connectivity.setAirplaneMode,
        )}
        {renderSelect('Account', syncTransport.state, 'accountId', [
          DEFAULT_ACCOUNT_ID,
          'account-2',
          null,
        ])}
        {renderSelect('Responses', syncTransport.state, 'mode', [
          'normal',
          'unreachable',
          'serverError',
          'unauthorized',
          'loseResponse',
        ])}
        {renderSelect(
          'Delay (ms)',
          syncTransport.state,
          'delayMs',
          [0, 500, 5000],
        )}
      </Section>
      <Section title={`Clock: ${clock.now().toDateString()}`}>
        {[-1, 1, 7, 31].map(dayCount =>
          renderButton(`${dayCount > 0 ? '+' : ''}${dayCount} d`, () =>
            clock.advanceDays(dayCount),
          ),
        )}
        {renderButton('Now', () => clock.setTime(new Date()))}
      </Section>
      <Section title="Notifications (click one to tap it)">
        {renderSelect('Permission', notifications.state, 'permission', [
          'undetermined',
          'granted',
          'denied',
        ])}
        {renderSelect('Answer to prompt', notifications.state, 'promptAnswer', [
          'granted',
          'denied',
        ])}
        {renderSelect('Scheduling fails', notifications.state, 'isFailing', [
          false,
          true,
        ])}
        {Object.values(notifications.state.scheduled).map(
          ({id, timestamp, body, batchId}) => (
            <button
              key={id}
              onClick={() => notifications.pressNotification(batchId)}>
              {new Date(timestamp).toLocaleString()}: {body}
            </button>
          ),
        )}
      </Section>
    </>
  );
}

/** Polls the frame, whose device is replaced on each restart. */
function ControlPanel() {
  const [, refresh] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const device = document.getElementById('phone').contentWindow.previewDevice;
  return device ? (
    <Controls device={device} onRefresh={refresh} />
  ) : (
    <p>Starting…</p>
  );
}

createRoot(document.getElementById('panel')).render(<ControlPanel />);
