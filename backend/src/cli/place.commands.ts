import type { RegisterAdminCommands } from './adminCommand.ts';

export const registerPlaceCommands: RegisterAdminCommands = () => {};
