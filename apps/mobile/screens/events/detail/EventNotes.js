import { AppText, Panel, SectionHeading } from '@callboard/ui';

export function EventNotes({ title, text }) {
  if (!text) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Panel>
        <AppText selectable>{text}</AppText>
      </Panel>
    </>
  );
}
