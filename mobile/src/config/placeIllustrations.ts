import castle from '@lobehub/fluent-emoji-3d/assets/1f3f0.webp';
import japaneseCastle from '@lobehub/fluent-emoji-3d/assets/1f3ef.webp';
import palace from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import church from '@lobehub/fluent-emoji-3d/assets/26ea.webp';
import mosque from '@lobehub/fluent-emoji-3d/assets/1f54c.webp';
import synagogue from '@lobehub/fluent-emoji-3d/assets/1f54d.webp';
import temple from '@lobehub/fluent-emoji-3d/assets/1f6d5.webp';
import shrine from '@lobehub/fluent-emoji-3d/assets/26e9-fe0f.webp';
import tower from '@lobehub/fluent-emoji-3d/assets/1f5fc.webp';
import skyscraper from '@lobehub/fluent-emoji-3d/assets/1f3d9-fe0f.webp';
import bridge from '@lobehub/fluent-emoji-3d/assets/1f309.webp';
import ruins from '@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp';
import square from '@lobehub/fluent-emoji-3d/assets/26f2.webp';
import neighborhood from '@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp';
import shoppingStreet from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import theater from '@lobehub/fluent-emoji-3d/assets/1f3ad.webp';
import library from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import stadium from '@lobehub/fluent-emoji-3d/assets/1f3df-fe0f.webp';
import cemetery from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import station from '@lobehub/fluent-emoji-3d/assets/1f689.webp';
import tram from '@lobehub/fluent-emoji-3d/assets/1f68b.webp';
import museum from '@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp';
import artMuseum from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import modernArtMuseum from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import historyMuseum from '@lobehub/fluent-emoji-3d/assets/1f3fa.webp';
import scienceMuseum from '@lobehub/fluent-emoji-3d/assets/1f52c.webp';
import naturalHistoryMuseum from '@lobehub/fluent-emoji-3d/assets/1f995.webp';
import musicMuseum from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import maritimeMuseum from '@lobehub/fluent-emoji-3d/assets/2693.webp';
import designMuseum from '@lobehub/fluent-emoji-3d/assets/1fa91.webp';
import houseMuseum from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import transportMuseum from '@lobehub/fluent-emoji-3d/assets/1f682.webp';
import aquarium from '@lobehub/fluent-emoji-3d/assets/1f420.webp';
import park from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import garden from '@lobehub/fluent-emoji-3d/assets/1f337.webp';
import beach from '@lobehub/fluent-emoji-3d/assets/1f3d6-fe0f.webp';
import mountain from '@lobehub/fluent-emoji-3d/assets/1f3d4-fe0f.webp';
import volcano from '@lobehub/fluent-emoji-3d/assets/1f30b.webp';
import lake from '@lobehub/fluent-emoji-3d/assets/1f6f6.webp';
import waterfall from '@lobehub/fluent-emoji-3d/assets/1f3de-fe0f.webp';
import forest from '@lobehub/fluent-emoji-3d/assets/1f332.webp';
import trail from '@lobehub/fluent-emoji-3d/assets/1f97e.webp';
import cave from '@lobehub/fluent-emoji-3d/assets/1faa8.webp';
import island from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import waterfront from '@lobehub/fluent-emoji-3d/assets/26f5.webp';
import zoo from '@lobehub/fluent-emoji-3d/assets/1f992.webp';
import baths from '@lobehub/fluent-emoji-3d/assets/2668-fe0f.webp';
import amusementPark from '@lobehub/fluent-emoji-3d/assets/1f3a1.webp';
import market from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import restaurant from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import cafe from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import bakery from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import dessert from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import teaHouse from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import dumplings from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import tapas from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import tacos from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import seafood from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import grill from '@lobehub/fluent-emoji-3d/assets/1f356.webp';
import sandwiches from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import streetFood from '@lobehub/fluent-emoji-3d/assets/1f362.webp';
import wineBar from '@lobehub/fluent-emoji-3d/assets/1f377.webp';
import pub from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import viewpoint from '@lobehub/fluent-emoji-3d/assets/1f52d.webp';
import cableCar from '@lobehub/fluent-emoji-3d/assets/1f6a1.webp';
import hotel from '@lobehub/fluent-emoji-3d/assets/1f3e8.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import type { PlaceType } from '@wayfinch/common';

export const placeIllustrations: Record<PlaceType, number> = {
  castle,
  japaneseCastle,
  palace,
  church,
  mosque,
  synagogue,
  temple,
  shrine,
  tower,
  skyscraper,
  bridge,
  ruins,
  monument: ruins,
  square,
  fountain: square,
  neighborhood,
  shoppingStreet,
  theater,
  library,
  stadium,
  cemetery,
  station,
  tram,
  museum,
  artMuseum,
  modernArtMuseum,
  historyMuseum,
  scienceMuseum,
  naturalHistoryMuseum,
  musicMuseum,
  maritimeMuseum,
  designMuseum,
  houseMuseum,
  transportMuseum,
  aquarium,
  park,
  garden,
  beach,
  mountain,
  volcano,
  lake,
  waterfall,
  forest,
  trail,
  cave,
  island,
  waterfront,
  zoo,
  baths,
  amusementPark,
  market,
  restaurant,
  cafe,
  bakery,
  dessert,
  teaHouse,
  noodles,
  sushi,
  dumplings,
  curry,
  pizza,
  pasta,
  tapas,
  tacos,
  seafood,
  grill,
  sandwiches,
  streetFood,
  wineBar,
  pub,
  viewpoint,
  cableCar,
  hotel,
  pin,
};
