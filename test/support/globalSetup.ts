export { setUpTemplateDatabase as default } from './testDatabase.ts';
