// Lost connections, shutdowns, a full disk, and deadlocks that are worth another try.
const OUTAGE_CODES =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08...$|53...$|57P0.$|58...$|40001|40P01|25006|25P03|SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY))/;
const OUTAGE_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|destroyed/;

/** True where the database is at fault rather than the request, so that the same request may work later. */
export const isDatabaseOutage = (error) =>
  OUTAGE_CODES.test(error?.code ?? '') || OUTAGE_MESSAGES.test(error?.message ?? '');

export const isUniqueViolation = ({ code }) => code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE';
