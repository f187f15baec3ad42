import type { User } from '@wayfinch/common';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** For signed-in screens only. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a session');
  return user;
}
