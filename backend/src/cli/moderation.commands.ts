import { emailSchema } from '@wayfinch/common';
import { InvalidArgumentError } from 'commander';
import type { Database } from '../database/database.ts';
import { findUserIdByEmail, updateUserRow } from '../models/user.model.ts';
import { restoreProfile } from '../services/moderation/moderationCase.service.ts';
import type { AdminContext, RegisterAdminCommands } from './adminCommand.ts';
import { OperatorError } from './runProgram.ts';

function parseEmailArgument(value: string): string {
  const { data: email } = emailSchema.safeParse(value);
  if (!email) throw new InvalidArgumentError('Expected an email address.');
  return email;
}

async function getUserIdByEmail(database: Database, email: string): Promise<string> {
  const userId = await findUserIdByEmail(database, email);
  if (!userId) throw new OperatorError(`No user has the email ${email}. Sign in with it first.`);
  return userId;
}

async function setModeratorRole(
  { database }: AdminContext,
  email: string,
  isModerator: boolean,
): Promise<void> {
  await updateUserRow(database, await getUserIdByEmail(database, email), { isModerator });
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
}

async function restoreProfileByEmail({ database }: AdminContext, email: string): Promise<void> {
  const wasRemoved = await restoreProfile({ database }, await getUserIdByEmail(database, email));
  if (!wasRemoved) throw new OperatorError(`No moderator has removed the profile of ${email}.`);
  console.log(`Restored the profile of ${email}.`);
}

export const registerModerationCommands: RegisterAdminCommands = (program, runAction) => {
  const addUserCommand = (name: string) =>
    program.command(name).argument('<email>', 'email address of the user', parseEmailArgument);

  addUserCommand('grant-moderator')
    .description('let a user review reports and host applications')
    .action((email: string) => runAction((context) => setModeratorRole(context, email, true)));

  addUserCommand('revoke-moderator')
    .description('revoke the moderator role of a user')
    .action((email: string) => runAction((context) => setModeratorRole(context, email, false)));

  addUserCommand('restore-profile')
    .description('make a profile that a moderator removed visible again')
    .action((email: string) => runAction((context) => restoreProfileByEmail(context, email)));
};
