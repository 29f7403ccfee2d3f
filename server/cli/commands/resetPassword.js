import { randomBytes } from 'node:crypto';

// The password is made here, because one given as an argument would stay in the shell's history.
async function resetPassword(email) {
  const { withAccount } = await import('../withAccount.js');
  const { setPassword } = await import('../../accounts/accounts.js');
  await withAccount(email, async (account) => {
    const password = randomBytes(8).toString('hex');
    await setPassword(password);
    console.log(`The new password for ${account.email} is: ${password}`);
    console.log('Every password sign-in has ended. Paired terminals keep working.');
  });
}

export function register(program) {
  program
    .command('reset-password')
    .description('give an owner a new password, and print it')
    .argument('<email>', "the owner's email")
    .action(resetPassword);
}
