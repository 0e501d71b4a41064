import { AppText, Panel, SectionHeading } from '@callboard/ui';

export function NotesSection({ title, text }) {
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
