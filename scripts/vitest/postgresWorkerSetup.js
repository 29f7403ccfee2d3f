import { inject } from 'vitest';

// Set in the worker, because the global set-up's environment is shared with the SQLite project.
process.env.TEST_DATABASE_URL = inject('postgresUrl');
