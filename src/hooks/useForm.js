import {useFormik} from 'formik';
import {createContext, use, useRef, useState} from 'react';
import {describeSaveError} from '../domain/forms/saveErrors';
import {useFieldFocus} from './useFieldFocus';
import {useLeaveGuard} from './useLeaveGuard';
import {useOpenPaywall} from './useTier';

export const FormContext = createContext(null);

const PAYWALL_REASONS = {
  limitReached: ({type}) => `${type}Limit`,
  readOnly: () => 'readOnly',
};

/**
 * Formik state, plus what every form here needs: one save per tap, focus on the
 * first error, save failures that keep the input, and a question before leaving.
 *
 * `fieldOrder` lists field names from top to bottom. `onSave(values)` rejects
 * with an endpoint error, and `onSaved(result)` navigates away.
 */
export function useForm({
  initialValues,
  schema,
  fieldOrder,
  formatter,
  isReadOnly = false,
  onSave,
  onSaved,
}) {
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnMount: true,
  });
  const fieldFocus = useFieldFocus();
  const openPaywall = useOpenPaywall();
  const [saveError, setSaveError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const isSavingRef = useRef(false);
  const leaveForm = useLeaveGuard(formik.dirty, isSavingRef);
  const {values} = formik;

  function handleSaveError(error) {
    if (PAYWALL_REASONS[error.code]) {
      openPaywall(PAYWALL_REASONS[error.code](error.details), submitForm);
      return;
    }
    const {field, message} = describeSaveError(error);
    setSaveError({field, message, rejectedValue: values[field]});
    if (field) {
      fieldFocus.focusField(field);
    }
  }

  async function validateFields() {
    const errors = await formik.setTouched(
      Object.fromEntries(fieldOrder.map(name => [name, true])),
      true,
    );
    const firstInvalidField = fieldOrder.find(name => errors[name]);
    if (firstInvalidField) {
      fieldFocus.focusField(firstInvalidField);
    }
    return !firstInvalidField;
  }

  async function submitForm() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    setSaveError(null);
    try {
      if (await validateFields()) {
        const result = await onSave(values);
        // isSavingRef stays set, so a tap during the closing transition saves nothing.
        leaveForm(() => onSaved(result));
        return;
      }
    } catch (error) {
      handleSaveError(error);
    }
    isSavingRef.current = false;
    setIsSaving(false);
  }

  function getFieldError(name) {
    if (saveError?.field === name && saveError.rejectedValue === values[name]) {
      return saveError.message;
    }
    return formik.touched[name] ? formik.errors[name] : undefined;
  }

  return {
    values,
    errors: formik.errors,
    setValues: formik.setValues,
    setFieldValue: formik.setFieldValue,
    setFieldTouched: formik.setFieldTouched,
    failureMessage: saveError && !saveError.field ? saveError.message : null,
    formatter,
    fieldOrder,
    fieldFocus,
    isReadOnly,
    isSaving,
    getFieldError,
    submitForm,
    leaveForm,
  };
}

export function useFormContext() {
  return use(FormContext);
}

/** Returns the props that bind a field component to the form value `name`. */
export function useField(name) {
  const form = useFormContext();
  return {
    value: form.values[name],
    error: form.getFieldError(name),
    isDisabled: form.isReadOnly,
    containerRef: form.fieldFocus.createContainerRef(name),
    onChange: value => form.setFieldValue(name, value),
  };
}
