import type { RegisterAdminCommands } from './adminCommand.ts';

export const registerSponsorshipCommands: RegisterAdminCommands = () => {};
