import {format} from 'date-fns/format';
import {parseCalendarDate} from './dates';

/** Returns display functions for dates. Short forms omit the year of `today`. */
export function createDateFormat({today, uses24HourClock}) {
  function formatWithOptionalYear(calendarDate, pattern, yearPattern) {
    const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
    return format(
      parseCalendarDate(calendarDate),
      isCurrentYear ? pattern : pattern + yearPattern,
    );
  }
  return {
    formatDate: calendarDate =>
      format(parseCalendarDate(calendarDate), 'MMM d, yyyy'),
    formatDay: calendarDate => format(parseCalendarDate(calendarDate), 'MMM d'),
    formatShortDate: calendarDate =>
      formatWithOptionalYear(calendarDate, 'MMM d', ', yyyy'),
    formatMonth: calendarDate =>
      formatWithOptionalYear(calendarDate, 'MMMM', ' yyyy'),
    formatTime: timestamp =>
      format(new Date(timestamp), uses24HourClock ? 'HH:mm' : 'h:mm a'),
  };
}

export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
