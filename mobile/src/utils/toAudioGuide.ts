import type { PlaceDetail } from '@wayfinch/common';
import type { AudioGuide } from '../stores/speech.store';

export function toAudioGuide({ description, descriptionLang }: PlaceDetail): AudioGuide | null {
  return description && descriptionLang ? { text: description, language: descriptionLang } : null;
}
