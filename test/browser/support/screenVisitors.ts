import { visitMainScreens } from './visitMainScreens.ts';
import { visitOnboardingScreens } from './visitOnboardingScreens.ts';
import { visitSecondaryScreens } from './visitSecondaryScreens.ts';

/** Together they open every screen. */
export const SCREEN_VISITORS = [
  { groupName: 'onboarding', visitScreens: visitOnboardingScreens },
  { groupName: 'main', visitScreens: visitMainScreens },
  { groupName: 'secondary', visitScreens: visitSecondaryScreens },
];
