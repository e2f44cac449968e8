import {useAction} from './useAction';

/** Returns the `{label, onPress}` of a link to the app's page in the system settings. */
export function useOpenSettingsAction() {
  const openSettings = useAction(
    'openSystemSettings',
    'Couldn’t open your phone’s settings.',
  );
  return {label: 'Open settings', onPress: () => openSettings()};
}
