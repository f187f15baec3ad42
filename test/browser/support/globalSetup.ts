import { setUpTemplateDatabase } from '../../support/testDatabase.ts';
import { setUpPreviewServer } from './previewServer.ts';

export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  const [dropTemplateDatabase, stopPreviewServer] = await Promise.all([
    setUpTemplateDatabase(),
    setUpPreviewServer(),
  ]);
  return async () => {
    stopPreviewServer();
    await dropTemplateDatabase();
  };
}
