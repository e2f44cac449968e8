import pLimit from 'p-limit';
import {createVersion, isNewerVersion} from '../domain/recordVersions';

const STORAGE_KEY = 'settings.v1';

// The version of a currency that the maker accepted by saving a material. It
// uploads, but loses to any currency that is already in the cloud.
const IMPLICIT_CHOICE_TIME = new Date(0);

// `choices` holds the synced settings as {value, updatedAt, writeId, isPending}.
// A setting that was never chosen has no entry, so a default never syncs.
const INITIAL_STATE = {
  safetyAccepted: false,
  syncEnabled: true,
  lastSyncAt: null,
  choices: {},
};

function isReplacedBy(choice, pulledChoice) {
  if (!choice) {
    return true;
  }
  const isImplicit = choice.updatedAt === IMPLICIT_CHOICE_TIME.toISOString();
  return (
    (isImplicit && choice.isPending) || isNewerVersion(pulledChoice, choice)
  );
}

export function createSettingsService({
  keyValueStore,
  locale,
  clock,
  onChange,
  onChoice,
}) {
  const runExclusive = pLimit(1);
  const defaultCurrency = locale.getLocale().currency;
  let state = INITIAL_STATE;

  function getSettings() {
    const {choices, ...deviceSettings} = state;
    return {
      ...deviceSettings,
      currency: choices.currency?.value ?? defaultCurrency,
      weightUnit: choices.weightUnit?.value ?? 'g',
    };
  }

  async function loadSettings() {
    state = {
      ...INITIAL_STATE,
      ...JSON.parse(await keyValueStore.getItem(STORAGE_KEY)),
    };
    onChange(getSettings());
  }

  function updateState(getChanges) {
    return runExclusive(async () => {
      const nextState = {...state, ...getChanges()};
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(nextState));
      state = nextState;
      onChange(getSettings());
    });
  }

  function updateChoice(name, getChoice) {
    return updateState(() => ({
      choices: {...state.choices, [name]: getChoice(state.choices[name])},
    }));
  }

  async function chooseSetting({name, value}) {
    await updateChoice(name, choice => ({
      value,
      ...createVersion(clock.now(), choice ? [choice] : []),
      isPending: true,
    }));
    onChoice();
  }

  /** Fixes the default currency, so that prices keep their label if the device's region changes. */
  async function confirmCurrency() {
    if (!state.choices.currency) {
      const version = createVersion(IMPLICIT_CHOICE_TIME);
      await updateChoice(
        'currency',
        choice =>
          choice ?? {value: defaultCurrency, ...version, isPending: true},
      );
    }
  }

  function listPendingChoices() {
    return Object.entries(state.choices)
      .filter(([, choice]) => choice.isPending)
      .map(([id, choice]) => ({id, ...choice}));
  }

  function applyPulledChoice({id, value, updatedAt, writeId}) {
    const pulledChoice = {value, updatedAt, writeId, isPending: false};
    return updateChoice(id, choice =>
      isReplacedBy(choice, pulledChoice) ? pulledChoice : choice,
    );
  }

  function markChoiceUploaded({id, writeId}) {
    return updateChoice(id, choice =>
      choice.writeId === writeId ? {...choice, isPending: false} : choice,
    );
  }

  async function markChoicesPending() {
    for (const name of Object.keys(state.choices)) {
      await updateChoice(name, choice => ({...choice, isPending: true}));
    }
  }

  return {
    getSettings,
    loadSettings,
    chooseSetting,
    confirmCurrency,
    listPendingChoices,
    applyPulledChoice,
    markChoiceUploaded,
    markChoicesPending,
    updateDeviceSettings: changes => updateState(() => changes),
  };
}
