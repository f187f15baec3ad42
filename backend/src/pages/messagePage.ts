import type { Language } from '@wayfinch/common';
import { loadTemplate, type PageContent } from './sendPage.ts';

const renderMessage = loadTemplate<{ title: string; message: string }>('message');

export function createMessagePage(language: Language, title: string, message: string): PageContent {
  return { language, title, description: message, body: renderMessage({ title, message }) };
}
