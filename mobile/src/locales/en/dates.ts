export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  weekdayPattern: 'EEEE',
  dayPattern: 'MMM d',
  dayWithYearPattern: 'MMM d, yyyy',
  cleanedNever: 'Ready for a first clean',
  cleanedToday: 'Cleaned today',
  cleanedYesterday: 'Cleaned yesterday',
  cleanedOnWeekday: 'Cleaned on %{day}',
  cleanedOnDate: 'Cleaned %{day}',
};
