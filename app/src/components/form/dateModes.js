import dayjs from 'dayjs';
import { formatDate, formatDateTime, formatTime } from '../../services/dates';

/** How each kind of value maps to a moment: 'YYYY-MM-DD', 'HH:mm', or epoch milliseconds. */
export const DATE_MODES = {
  date: { toText: formatDate, toMoment: dayjs, toValue: (moment) => moment.format('YYYY-MM-DD') },
  time: {
    toText: formatTime,
    toMoment: (time) => dayjs(`2000-01-01T${time}`),
    toValue: (moment) => moment.format('HH:mm'),
  },
  datetime: {
    toText: formatDateTime,
    toMoment: dayjs,
    toValue: (moment) => moment.startOf('minute').valueOf(),
  },
};
