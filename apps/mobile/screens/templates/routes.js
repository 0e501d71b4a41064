import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const templateRoutes = [
  { name: 'Templates', component: TemplatesScreen, path: 'templates', title: 'Templates' },
  { name: 'TemplateForm', component: TemplateFormScreen, path: 'template-form', title: 'Template' },
];
