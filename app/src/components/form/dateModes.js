import dayjs from 'dayjs';

/** How each kind of value maps to a moment: 'YYYY-MM-DD', 'HH:mm', or epoch milliseconds. */
export const DATE_MODES = {
  date: { toMoment: dayjs, toValue: (moment) => moment.format('YYYY-MM-DD') },
  time: { toMoment: (time) => dayjs(`2000-01-01T${time}`), toValue: (moment) => moment.format('HH:mm') },
  datetime: { toMoment: dayjs, toValue: (moment) => moment.startOf('minute').valueOf() },
};
