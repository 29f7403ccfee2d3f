const DAY_MS = 86_400_000;

const daysBefore = (day, count) => new Date(Date.parse(day) - count * DAY_MS).toISOString().slice(0, 10);

/** Each gives the first and last business day of a named period, from today's. */
export const REPORT_PERIODS = {
  today: (today) => [today, today],
  yesterday: (today) => [daysBefore(today, 1), daysBefore(today, 1)],
  last7Days: (today) => [daysBefore(today, 6), today],
  thisMonth: (today) => [`${today.slice(0, 7)}-01`, today],
  lastMonth(today) {
    const lastDay = daysBefore(`${today.slice(0, 7)}-01`, 1);
    return [`${lastDay.slice(0, 7)}-01`, lastDay];
  },
  thisYear: (today) => [`${today.slice(0, 4)}-01-01`, today],
};

export const dayCount = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
