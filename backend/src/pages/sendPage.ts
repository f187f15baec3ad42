import { readFileSync } from 'node:fs';
import type { Language } from '@wayfinch/common';
import type { Response } from 'express';
import Handlebars from 'handlebars';
import { resolveBackendPath } from '../resolveBackendPath.ts';

function readTemplateFile(fileName: string, encoding: BufferEncoding = 'utf8'): string {
  return readFileSync(resolveBackendPath(`src/pages/templates/${fileName}`), encoding);
}

/** Compiles `templates/<name>.html`. Handlebars escapes every `{{value}}`. */
export function loadTemplate<Values>(name: string): (values: Values) => Handlebars.SafeString {
  const render = Handlebars.compile<Values>(readTemplateFile(`${name}.html`), { strict: true });
  return (values) => new Handlebars.SafeString(render(values));
}

export interface PageContent {
  language: Language;
  title: string;
  /** Shown in the link previews of messaging apps. */
  description: string;
  body: Handlebars.SafeString;
}

// Inlined, so that a page is one request.
const layoutAssets = {
  styleElement: new Handlebars.SafeString(`<style>${readTemplateFile('page.css')}</style>`),
  mascotUrl: `data:image/webp;base64,${readTemplateFile('mascot.webp', 'base64')}`,
};
const renderLayout = loadTemplate<PageContent & typeof layoutAssets>('layout');

export function sendPage(response: Response, content: PageContent): void {
  const html = renderLayout({ ...content, ...layoutAssets }).toString();
  response.set('Cache-Control', 'no-store').type('html').send(html);
}
