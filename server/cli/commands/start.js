import { loadConfig } from '../../config.js';

export function register(program) {
  program
    .command('start')
    .description('serve the API and the app')
    .action(async () => {
      const config = loadConfig();
      const { announce, serve } = await import('../serve.js');
      announce((await serve(config)).url, config);
    });
}
