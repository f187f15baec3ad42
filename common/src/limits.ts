export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const SIGN_IN_RESEND_INTERVAL_S = 30;
export const MAX_SIGN_IN_CODES_PER_HOUR = 10;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_CITY_NAME_LENGTH = 80;
export const AVATAR_EDGE_PX = 512;

export const MAX_PLAN_TITLE_LENGTH = 80;
export const MAX_STOP_NOTE_LENGTH = 500;
export const MAX_PLAN_DAY_COUNT = 30;
export const MAX_PLAN_STOP_COUNT = 500;
export const MIN_OPTIMIZE_STOP_COUNT = 3;
export const MAX_OPTIMIZE_STOP_COUNT = 25;
export const MAX_FOLDERS_PER_USER = 50;
export const PLAN_POLL_INTERVAL_MS = 10_000;
export const MAX_OFFLINE_STORAGE_BYTES = 500 * 1024 * 1024;

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_ASSISTANT_REQUESTS_PER_DAY = 30;
export const MAX_ITINERARY_DAY_COUNT = 14;
export const AI_TIMEOUT_MS = 90_000;

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
export const MIN_PRESELECTED_CONFIDENCE = 0.4;

export const MIN_ALERT_RADIUS_M = 50;
export const MAX_ALERT_RADIUS_M = 300;
export const DEFAULT_ALERT_RADIUS_M = 120;
export const MIN_DWELL_MS = 20_000;
export const MAX_LOCATION_ACCURACY_M = 50;
export const GUIDE_COOLDOWN_MS = 24 * 60 * 60 * 1000;
export const MIN_NOTABLE_RATING = 4.2;
export const MAX_GEOFENCE_COUNT = 20;
export const GEOFENCE_REFRESH_DISTANCE_M = 2000;
export const FIRST_VISIT_XP = 50;
export const NEW_COUNTRY_XP = 200;

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_PHOTO_COUNT = 3;
export const AUTO_HIDE_REPORT_COUNT = 3;
