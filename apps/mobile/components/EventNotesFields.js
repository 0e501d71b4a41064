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
          hint="Seen by everyone on the event"
          multiline
        />
        <FormTextField
          control={control}
          name="agencyNotes"
          label="Agency-only notes"
          hint="Never shown to talents or clients"
          multiline
        />
      </Panel>
    </>
  );
}
