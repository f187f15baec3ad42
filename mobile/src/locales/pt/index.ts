import assistant from './assistant.json';
import common from './common.json';
import community from './community.json';
import errors from './errors.json';
import explore from './explore.json';
import importTexts from './import.json';
import moderation from './moderation.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import passport from './passport.json';
import place from './place.json';
import placeTypes from './placeTypes.json';
import plans from './plans.json';
import route from './route.json';
import settings from './settings.json';
import sponsorship from './sponsorship.json';
import sync from './sync.json';
import trip from './trip.json';

export const pt = {
  assistant,
  common,
  community,
  errors,
  explore,
  import: importTexts,
  moderation,
  offline,
  onboarding,
  passport,
  place,
  placeTypes,
  plans,
  route,
  settings,
  sponsorship,
  sync,
  trip,
};
