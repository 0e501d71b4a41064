import { applyTemplate, hasEditedContent } from '@callboard/core/templates';
import { AppButton, Sheet, useConfirm } from '@callboard/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TemplateList } from '../../../components/templates/TemplateList';
import { TemplateRow } from '../../../components/templates/TemplateRow';
import { setFormValues } from '../../../lib/setFormValues';

/** `context` is the `{ fieldDefs, isPersonDeleted }` of `applyTemplate`. */
export function TemplateButton({ form, initialValues, context }) {
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectTemplate(template) {
    setIsSheetOpen(false);
    const values = form.getValues();
    const shouldApply =
      !hasEditedContent(values, initialValues) ||
      (await confirm({
        title: 'Replace what you entered?',
        message: `The title, location, people, details and notes will come from “${template.name}”.`,
        confirmLabel: 'Replace',
      }));
    if (!shouldApply) return;
    const { participants } = initialValues;
    setFormValues(form, applyTemplate({ ...values, participants }, template, context));
  }

  return (
    <>
      <AppButton
        compact
        variant="tonal"
        icon="content-copy"
        label="Start from template"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <Sheet
        visible={isSheetOpen}
        title="Start from template"
        onDismiss={() => setIsSheetOpen(false)}
      >
        <TemplateList
          renderTemplate={(template) => (
            <TemplateRow template={template} onPress={() => selectTemplate(template)} />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
