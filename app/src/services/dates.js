import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import i18next from 'i18next';

// The locale is set on each value, so that dates bound for the server stay as they are.
export const formatMoment = (moment, pattern) => dayjs(moment).locale(i18next.language).format(pattern);
export const formatTime = (moment) => formatMoment(moment, 'HH:mm');
export const formatDate = (moment) => formatMoment(moment, 'D MMM YYYY');
export const formatDateTime = (moment) => formatMoment(moment, 'D MMM YYYY · HH:mm');
