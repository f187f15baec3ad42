import { runAdminCommand } from './runAdminCommand.ts';
import { runProgram } from './runProgram.ts';

runProgram(() => runAdminCommand(process.env));
