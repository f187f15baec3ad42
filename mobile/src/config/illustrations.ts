import backpack from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import bookmark from '@lobehub/fluent-emoji-3d/assets/1f516.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/1f4e8.webp';
import finishFlag from '@lobehub/fluent-emoji-3d/assets/1f3c1.webp';
import folder from '@lobehub/fluent-emoji-3d/assets/1f4c1.webp';
import globe from '@lobehub/fluent-emoji-3d/assets/1f30d.webp';
import handshake from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import headphones from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import link from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import map from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import medal from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import goldMedal from '@lobehub/fluent-emoji-3d/assets/1f947.webp';
import silverMedal from '@lobehub/fluent-emoji-3d/assets/1f948.webp';
import bronzeMedal from '@lobehub/fluent-emoji-3d/assets/1f949.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import rainCloud from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import speechBubble from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import suitcase from '@lobehub/fluent-emoji-3d/assets/1f9f3.webp';
import ticket from '@lobehub/fluent-emoji-3d/assets/1f39f-fe0f.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import type { PlaceCategory } from '@wayfinch/common';
import { placeIllustrations } from './placeIllustrations';

export const illustrations = {
  ...placeIllustrations,
  backpack,
  bell,
  bookmark,
  calendar,
  camera,
  cloud,
  compass,
  envelope,
  finishFlag,
  folder,
  globe,
  handshake,
  headphones,
  hourglass,
  house,
  link,
  lock,
  magnifier,
  map,
  medal,
  goldMedal,
  silverMedal,
  bronzeMedal,
  partyPopper,
  rainCloud,
  shield,
  sparkles,
  speechBubble,
  suitcase,
  ticket,
  trophy,
  wavingHand,
};

/** Every `PlaceType` is an `IllustrationName`. */
export type IllustrationName = keyof typeof illustrations;

export const categoryIllustrations: Record<PlaceCategory, IllustrationName> = {
  monument: 'castle',
  nature: 'park',
  museum: 'artMuseum',
  food: 'market',
  viewpoint: 'viewpoint',
};
