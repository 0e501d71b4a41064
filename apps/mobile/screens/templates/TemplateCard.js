import { OverflowMenu, Panel, spacing } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { useCan } from '../../context/agency';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';

export const TemplateCard = memo(function TemplateCard({ template }) {
  const navigation = useNavigation();
  const can = useCan();
  const deleteWithUndo = useDeleteWithUndo();
  const templateId = template.id;

  const createEventItem = can('create', 'events') && {
    label: 'New event',
    icon: 'calendar-plus',
    onPress: () => navigation.navigate('EventForm', { templateId }),
  };
  const editItem = can('edit', 'templates', template) && {
    label: 'Edit',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('TemplateForm', { templateId }),
  };
  const deleteItem = can('delete', 'templates', template) && {
    label: 'Delete',
    icon: 'trash-can-outline',
    danger: true,
    onPress: () => deleteWithUndo('templates', templateId, 'Template deleted'),
  };
  const mainItem = createEventItem || editItem;

  return (
    <Panel padded={false} style={styles.card}>
      <TemplateRow
        template={template}
        onPress={mainItem ? mainItem.onPress : undefined}
        action={
          <OverflowMenu
            label={`Actions for ${template.name}`}
            items={[createEventItem, editItem, deleteItem]}
          />
        }
      />
    </Panel>
  );
});

const styles = StyleSheet.create({ card: { marginTop: spacing.md, paddingVertical: spacing.xs } });
