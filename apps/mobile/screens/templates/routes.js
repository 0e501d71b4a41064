import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const templateRoutes = [
  { name: 'Templates', getComponent: () => TemplatesScreen, path: 'templates', title: 'Templates' },
  {
    name: 'TemplateForm',
    getComponent: () => TemplateFormScreen,
    path: 'template-form',
    title: 'Template',
  },
];
