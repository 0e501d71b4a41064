import { AppText, ItemRow, Panel } from '@callboard/ui';
import { useCan } from '../../../context/agency';
import { SOURCE_TYPES } from './sourceTypes';

export function ImportIntro({ onChooseFile }) {
  const can = useCan();
  const sourceTypes = Object.values(SOURCE_TYPES).filter(({ collection }) =>
    can('create', collection),
  );
  return (
    <>
      <AppText role="heading" aria-level={2} variant="title">
        Bring in your roster and diary
      </AppText>
      <AppText color="textSecondary">
        You see a preview before anything is added. What is already here is skipped, and nobody is
        notified.
      </AppText>
      <Panel divided>
        {sourceTypes.map(({ icon, title, subtitle }) => (
          <ItemRow
            key={title}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={onChooseFile}
          />
        ))}
      </Panel>
    </>
  );
}
