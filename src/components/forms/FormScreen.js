import {FormContext} from '../../hooks/useForm';
import {useOpenPaywall} from '../../hooks/useTier';
import {Notice} from '../feedback/Notice';
import {Button} from '../layout/buttons';
import {Stack} from '../layout/Columns';
import {HeaderMenu} from '../layout/HeaderMenu';
import {ScrollContent} from '../layout/lists';
import {StackScreen} from '../layout/Screen';

/** The scrolling fields of `form` over a pinned save button. `summary` sits above that button. */
export function FormScreen({
  form,
  title,
  saveLabel,
  menuItems,
  summary,
  children,
}) {
  const openPaywall = useOpenPaywall();
  const {fieldFocus} = form;
  const footer = (
    <>
      {form.failureMessage ? (
        <Notice tone="red" message={form.failureMessage} />
      ) : (
        summary
      )}
      {form.isReadOnly ? (
        <Button
          label="Unlock with Pro"
          icon="lock-open-outline"
          onPress={() => openPaywall('readOnly')}
        />
      ) : (
        <Button
          label={saveLabel}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      )}
    </>
  );
  return (
    <FormContext value={form}>
      <StackScreen
        isModal
        title={title}
        actions={menuItems && <HeaderMenu items={menuItems} />}
        footer={footer}>
        <ScrollContent
          keyboardDismissMode="interactive"
          {...fieldFocus.scrollViewProps}>
          <Stack ref={fieldFocus.setContentRef} collapsable={false}>
            {children}
          </Stack>
        </ScrollContent>
      </StackScreen>
    </FormContext>
  );
}
