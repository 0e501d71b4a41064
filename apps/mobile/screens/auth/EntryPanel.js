import { AppButton, Callout, Panel, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { EmailField, PasswordField } from '../../components/CredentialFields';
import { getNextFieldProps } from './getNextFieldProps';

/** `children`, then the credentials and submit button of a `form` from useEntryForm. */
export function EntryPanel({ form, submitLabel, children }) {
  return (
    <Panel>
      {children}
      {form.needsCredentials && (
        <>
          <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
          <PasswordField isNew control={form.control} onSubmitEditing={form.submit} />
        </>
      )}
      {form.formError ? <Callout tone="error">{form.formError}</Callout> : null}
      <AppButton
        label={submitLabel}
        loading={form.isSubmitting}
        onPress={form.submit}
        style={styles.submit}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
});
