import { AppButton, Fab, FAB_CLEARANCE, spacing } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { TemplateList } from '../../components/templates/TemplateList';
import { useCan } from '../../context/agency';
import { TemplateCard } from './TemplateCard';

const renderTemplate = (template) => <TemplateCard template={template} />;

export function TemplatesScreen({ navigation }) {
  const canCreate = useCan()('create', 'templates');
  const openForm = () => navigation.navigate('TemplateForm');
  return (
    <Screen
      title="Templates"
      scroll={false}
      fab={canCreate && <Fab label="New template" onPress={openForm} />}
    >
      <TemplateList
        renderTemplate={renderTemplate}
        emptyAction={canCreate && <AppButton label="Create a template" onPress={openForm} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: FAB_CLEARANCE },
});
