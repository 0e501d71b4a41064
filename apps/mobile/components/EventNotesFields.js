import { FormTextField, Panel, SectionHeading } from '@callboard/ui';

export function EventNotesFields({ control }) {
  return (
    <>
      <SectionHeading title="Notes" />
      <Panel>
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          hint="Everyone on the event sees these, talents included."
          multiline
        />
        <FormTextField
          control={control}
          name="agencyNotes"
          label="Agency-only notes"
          hint="Never shown to talents or clients, or on a call sheet."
          multiline
        />
      </Panel>
    </>
  );
}
