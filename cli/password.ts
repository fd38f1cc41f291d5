import { AppError } from '../src/lib/errors';
import { acceptPassword, PASSWORDS_DIFFER } from '../src/lib/format/header';

// A password never comes from an argument, where other users and the shell's history would see it.

export async function readPassword(): Promise<string> {
  return process.stdin.isTTY ? prompt('Password:') : firstLine();
}

export async function readNewPassword(): Promise<string> {
  if (!process.stdin.isTTY) return acceptPassword(await firstLine());
  console.error('A lost password cannot be recovered.');
  const password = acceptPassword(await prompt('New password:'));
  if (password !== (await prompt('Once more:')))
    throw new AppError('invalid-input', { message: PASSWORDS_DIFFER });
  return password;
}

async function prompt(message: string): Promise<string> {
  const { default: hiddenPrompt } = await import('@inquirer/password');
  return hiddenPrompt({ message }, { output: process.stderr }).catch((cause: unknown) => {
    throw new AppError('cancelled', { cause });
  });
}

const MAX_LINE_LENGTH = 64 * 1024;

async function firstLine(): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of process.stdin) {
    text += decoder.decode(chunk as Uint8Array, { stream: true });
    if (text.includes('\n') || text.length > MAX_LINE_LENGTH) break;
  }
  const [line = ''] = text.split(/[\r\n]/, 1);
  const problem = lineProblem(line);
  if (problem)
    throw new AppError('invalid-input', { message: `The password on standard input ${problem}.` });
  return line;
}

function lineProblem(line: string): string | null {
  if (line === '') return 'is missing: its first line is empty';
  if (line.length > MAX_LINE_LENGTH) return 'is longer than 64 KiB';
  // Taking it anyway would make a vault that no keyboard can open.
  if (line.includes('\0') || line.includes('\ufffd')) return 'is not UTF-8 text';
  return null;
}
