import {number, object, string} from 'yup';
import {pickFields} from '../objects';
import {
  createNumberSchemas,
  NOTES_SCHEMA,
  parseNumberFields,
} from './formFields';

const NUMBER_FIELDS = ['elapsedMin', 'meltPoolDepthMm'];
const CHOSEN_FIELDS = [
  'testedAt',
  'meltPool',
  'flame',
  'hotThrow',
  'soot',
  'photoUri',
];

/** No observation has a default, so a saved test holds only what the maker chose. */
export function getNewBurnTestValues(now) {
  return {
    testedAt: now.toISOString(),
    elapsedMin: '',
    meltPoolDepthMm: '',
    meltPool: null,
    flame: null,
    hotThrow: null,
    soot: null,
    notes: '',
    photoUri: null,
  };
}

export function getBurnTestValues(burnTest, {formatInput}) {
  return {
    ...pickFields(burnTest, [...CHOSEN_FIELDS, 'notes']),
    elapsedMin: formatInput(burnTest.elapsedMin),
    meltPoolDepthMm: formatInput(burnTest.meltPoolDepthMm),
  };
}

export function createBurnTestSchema(formatter) {
  return object({
    ...createNumberSchemas(NUMBER_FIELDS, formatter),
    meltPool: string().required('Choose how the melt pool looked'),
    flame: string().required('Choose how the flame behaved'),
    hotThrow: number().required('Rate the hot throw from 0 to 5'),
    soot: string().required('Choose how much soot you saw'),
    notes: NOTES_SCHEMA,
  });
}

export function parseBurnTestValues(values, formatter) {
  return {
    ...pickFields(values, CHOSEN_FIELDS),
    ...parseNumberFields(values, NUMBER_FIELDS, formatter),
    notes: values.notes.trim(),
  };
}
